CREATE SEQUENCE "public"."search_ordinals_unverified" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE SEQUENCE "public"."search_ordinals_verified" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
DROP TABLE "search_blocks";--> statement-breakpoint
DROP TABLE "search_entries";--> statement-breakpoint
CREATE TABLE "search_entries" (
	"seeker_id" uuid NOT NULL,
	"verified" boolean NOT NULL,
	"era" integer NOT NULL,
	"ordinal" bigint NOT NULL,
	"lifted_at" timestamp(3) with time zone,
	"card_digest" text,
	"rank_tokens" "tsvector" NOT NULL,
	"tokens" "tsvector" NOT NULL,
	CONSTRAINT "search_entries_seeker_id_verified_pk" PRIMARY KEY("seeker_id","verified")
);
--> statement-breakpoint
-- Compressing them would double the time that a row takes to write.
ALTER TABLE "search_entries" ALTER COLUMN "tokens" SET STORAGE EXTERNAL;--> statement-breakpoint
CREATE TABLE "search_skills" (
	"seeker_id" uuid NOT NULL,
	"key" text NOT NULL,
	"label" text NOT NULL,
	CONSTRAINT "search_skills_seeker_id_key_pk" PRIMARY KEY("seeker_id","key")
);
--> statement-breakpoint
CREATE TABLE "passes" (
	"seeker_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"ordinal" bigserial NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "passes_seeker_id_company_id_pk" PRIMARY KEY("seeker_id","company_id")
);
--> statement-breakpoint
CREATE TABLE "saved_searches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"ordinal" bigserial NOT NULL,
	"name" text NOT NULL,
	"query" jsonb NOT NULL,
	"seen_verified" bigint NOT NULL,
	"seen_unverified" bigint NOT NULL
);
--> statement-breakpoint
-- Visible profiles keep their order. The server fills in their tokens before it answers.
INSERT INTO "search_entries" ("seeker_id", "verified", "era", "ordinal", "rank_tokens", "tokens")
SELECT user_id, verified, place / 4096, place, '', ''
FROM (SELECT user_id, row_number() OVER (ORDER BY ordinal) AS place FROM "profiles" WHERE visible) AS listed,
	unnest(ARRAY[true, false]) AS verified;--> statement-breakpoint
SELECT setval('search_ordinals_verified', max(ordinal)), setval('search_ordinals_unverified', max(ordinal)) FROM "search_entries";--> statement-breakpoint
ALTER TABLE "profiles" DROP COLUMN "ordinal";--> statement-breakpoint
ALTER TABLE "profiles" DROP COLUMN "skill_keys";--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_searches" ADD CONSTRAINT "saved_searches_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_entries" ADD CONSTRAINT "search_entries_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_skills" ADD CONSTRAINT "search_skills_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "passes_company_id_ordinal_index" ON "passes" USING btree ("company_id","ordinal");--> statement-breakpoint
CREATE INDEX "saved_searches_company_id_ordinal_index" ON "saved_searches" USING btree ("company_id","ordinal");--> statement-breakpoint
CREATE INDEX "search_entries_verified_era_ordinal_index" ON "search_entries" USING btree ("verified","era","ordinal");--> statement-breakpoint
CREATE INDEX "search_entries_tokens_index" ON "search_entries" USING gin ("tokens") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "search_skills_key_index" ON "search_skills" USING btree ("key" text_pattern_ops);
