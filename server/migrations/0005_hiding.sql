CREATE TABLE "checked_names" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"head" text NOT NULL,
	"runs" text[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "checked_names" ADD CONSTRAINT "checked_names_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "checked_names_company_id_index" ON "checked_names" USING btree ("company_id");
--> statement-breakpoint
CREATE INDEX "checked_names_name_key_index" ON "checked_names" USING btree ("name_key");
--> statement-breakpoint
CREATE INDEX "checked_names_head_index" ON "checked_names" USING btree ("head");
--> statement-breakpoint
CREATE INDEX "checked_names_runs_index" ON "checked_names" USING gin ("runs") WITH (fastupdate=off);
--> statement-breakpoint
CREATE TABLE "hiding_texts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigserial NOT NULL,
	"seeker_id" uuid NOT NULL,
	"because" text NOT NULL,
	"text" text NOT NULL,
	"head" text NOT NULL,
	"runs" text[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "hiding_texts" ADD CONSTRAINT "hiding_texts_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "hiding_texts_seeker_id_index" ON "hiding_texts" USING btree ("seeker_id");
--> statement-breakpoint
CREATE UNIQUE INDEX "hiding_texts_one_employer" ON "hiding_texts" USING btree ("seeker_id") WHERE because = 'employer';
--> statement-breakpoint
CREATE INDEX "hiding_texts_head_index" ON "hiding_texts" USING btree ("head");
--> statement-breakpoint
CREATE INDEX "hiding_texts_runs_index" ON "hiding_texts" USING gin ("runs");
--> statement-breakpoint
CREATE TABLE "hidings" (
	"seeker_id" uuid NOT NULL,
	"name_key" text NOT NULL,
	"because" text NOT NULL,
	CONSTRAINT "hidings_seeker_id_name_key_because_pk" PRIMARY KEY("seeker_id","name_key","because")
);
--> statement-breakpoint
ALTER TABLE "hidings" ADD CONSTRAINT "hidings_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE TABLE "frozen_cards" (
	"seeker_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"photo_id" uuid,
	"photo_after_accept" boolean DEFAULT false NOT NULL,
	"grad_year" integer,
	"school_or_employer" text DEFAULT '' NOT NULL,
	"job_types" text[] DEFAULT '{}' NOT NULL,
	"areas" text[] DEFAULT '{}' NOT NULL,
	"skills" text[] DEFAULT '{}' NOT NULL,
	"intro" text DEFAULT '' NOT NULL,
	CONSTRAINT "frozen_cards_seeker_id_company_id_pk" PRIMARY KEY("seeker_id","company_id")
);
--> statement-breakpoint
ALTER TABLE "frozen_cards" ADD CONSTRAINT "frozen_cards_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "frozen_cards" ADD CONSTRAINT "frozen_cards_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "frozen_cards" ADD CONSTRAINT "frozen_cards_photo_id_images_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."images"("id") ON DELETE set null ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "frozen_cards_company_id_index" ON "frozen_cards" USING btree ("company_id");
--> statement-breakpoint
CREATE INDEX "frozen_cards_photo_id_index" ON "frozen_cards" USING btree ("photo_id");
--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "photo_after_accept" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "hide_from_employer" boolean DEFAULT true NOT NULL;
--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "workplace_answered" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "blocks" ADD COLUMN "company_name" text DEFAULT '' NOT NULL;
--> statement-breakpoint
UPDATE "blocks" SET "company_name" = "companies"."name" FROM "companies" WHERE "companies"."id" = "blocks"."company_id";
--> statement-breakpoint
CREATE INDEX "blocks_company_id_index" ON "blocks" USING btree ("company_id");
--> statement-breakpoint
ALTER TABLE "disclosures" ADD COLUMN "revoke_reason" text;
--> statement-breakpoint
ALTER TABLE "disclosures" ADD COLUMN "exported_at" timestamp(3) with time zone;
--> statement-breakpoint
UPDATE "disclosures" SET "revoke_reason" = 'block' WHERE "revoked_at" IS NOT NULL;
--> statement-breakpoint
UPDATE "disclosures" SET "revoked_at" = "users"."deletion_requested_at", "revoke_reason" = 'deletion' FROM "users"
WHERE "users"."id" = "disclosures"."seeker_id" AND "users"."deletion_requested_at" IS NOT NULL AND "disclosures"."revoked_at" IS NULL;
--> statement-breakpoint
ALTER TABLE "disclosures" DROP CONSTRAINT "disclosures_seeker_id_company_id_pk";
--> statement-breakpoint
ALTER TABLE "disclosures" ADD CONSTRAINT "disclosures_seeker_id_ordinal_pk" PRIMARY KEY("seeker_id","ordinal");
--> statement-breakpoint
CREATE UNIQUE INDEX "disclosures_standing" ON "disclosures" USING btree ("company_id","seeker_id") WHERE "disclosures"."revoked_at" is null;
