CREATE TABLE "positions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigserial NOT NULL,
	"company_id" uuid NOT NULL,
	"title" text NOT NULL,
	"terms" jsonb,
	"message" text DEFAULT '' NOT NULL,
	"listed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "signatures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"title" text NOT NULL,
	"in_use" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
ALTER TABLE "scouts" ADD COLUMN "signature_id" uuid;
--> statement-breakpoint
ALTER TABLE "scouts" ADD COLUMN "terms" jsonb;
--> statement-breakpoint
ALTER TABLE "scouts" ADD COLUMN "decline_reason" text;
--> statement-breakpoint
ALTER TABLE "scouts" ADD COLUMN "withdrawn_at" timestamp(3) with time zone;
--> statement-breakpoint
ALTER TABLE "scouts" ADD COLUMN "opened" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "scouts" ADD COLUMN "ending" text;
--> statement-breakpoint
ALTER TABLE "scouts" ADD COLUMN "closed_by" text;
--> statement-breakpoint
ALTER TABLE "scouts" ADD COLUMN "unanswered" integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE "scouts" ADD COLUMN "unanswered_from" text;
--> statement-breakpoint
ALTER TABLE "scouts" ADD COLUMN "unanswered_since" timestamp(3) with time zone;
--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "author_id" uuid;
--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "signature_id" uuid;
--> statement-breakpoint
ALTER TABLE "positions" ADD CONSTRAINT "positions_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_signature_id_signatures_id_fk" FOREIGN KEY ("signature_id") REFERENCES "public"."signatures"("id") ON DELETE set null ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "scouts" ADD CONSTRAINT "scouts_signature_id_signatures_id_fk" FOREIGN KEY ("signature_id") REFERENCES "public"."signatures"("id") ON DELETE set null ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "positions_company_id_ordinal_index" ON "positions" USING btree ("company_id","ordinal");
--> statement-breakpoint
CREATE INDEX "messages_author_id_index" ON "messages" USING btree ("author_id") WHERE "messages"."author_id" is not null;
--> statement-breakpoint
CREATE INDEX "messages_signature_id_index" ON "messages" USING btree ("signature_id") WHERE "messages"."signature_id" is not null;
--> statement-breakpoint
CREATE INDEX "scouts_signature_id_index" ON "scouts" USING btree ("signature_id") WHERE "scouts"."signature_id" is not null;
--> statement-breakpoint
CREATE INDEX "scouts_seeker_unnoticed" ON "scouts" USING btree ("id") WHERE "scouts"."seeker_unread" > 0 and not "scouts"."seeker_notified";
--> statement-breakpoint
CREATE INDEX "scouts_company_unnoticed" ON "scouts" USING btree ("id") WHERE "scouts"."company_unread" > 0 and not "scouts"."company_notified";
--> statement-breakpoint
CREATE INDEX "signatures_user_id_index" ON "signatures" USING btree ("user_id");
--> statement-breakpoint
CREATE UNIQUE INDEX "signatures_one_in_use" ON "signatures" USING btree ("user_id") WHERE "signatures"."in_use";
--> statement-breakpoint
UPDATE "scouts" SET "ending" = 'ended', "closed_by" = 'seeker' WHERE "closed_at" IS NOT NULL;
--> statement-breakpoint
-- Until now, only the notices recorded that a scout was opened, or when it was withdrawn.
UPDATE "scouts" SET "opened" = true
WHERE "status" IN ('read', 'accepted') OR ("status" = 'declined' AND "closed_at" IS NULL);
--> statement-breakpoint
UPDATE "scouts" SET "opened" = true FROM "inbox_messages" AS notice
WHERE NOT "opened" AND notice."target_id" = "scouts"."id" AND notice."title" LIKE '% opened your scout';
--> statement-breakpoint
UPDATE "scouts" SET "withdrawn_at" = notice."created_at" FROM "inbox_messages" AS notice
WHERE "status" = 'withdrawn' AND notice."target_id" = "scouts"."id" AND notice."title" LIKE '% withdrew its scout';
