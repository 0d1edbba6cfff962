ALTER TABLE "reports" ALTER COLUMN "reporter_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" DROP CONSTRAINT "reports_reporter_id_users_id_fk";--> statement-breakpoint
ALTER TABLE "reports"
	ADD COLUMN "scout_id" uuid,
	ADD COLUMN "event_id" uuid,
	ADD COLUMN "content" text DEFAULT '' NOT NULL,
	ADD COLUMN "details" text DEFAULT '' NOT NULL,
	ADD COLUMN "outcome" text;--> statement-breakpoint
CREATE INDEX "reports_company_id_ordinal_index" ON "reports" USING btree ("company_id","ordinal");--> statement-breakpoint
CREATE INDEX "reports_scout_id_index" ON "reports" USING btree ("scout_id");--> statement-breakpoint
CREATE INDEX "reports_event_id_index" ON "reports" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "reports_open" ON "reports" USING btree ("ordinal") WHERE "reports"."resolved_at" is null;--> statement-breakpoint
-- Earlier reports kept no copy, so each gets the text as it stands.
UPDATE "reports" SET "content" = "messages"."text", "scout_id" = "scouts"."id"
FROM "messages" JOIN "scouts" USING ("conversation_id") WHERE "messages"."id" = "reports"."message_id";--> statement-breakpoint
UPDATE "reports" SET "content" = "companies"."description"
FROM "companies" WHERE "reports"."target" = 'company' AND "companies"."id" = "reports"."company_id";--> statement-breakpoint
UPDATE "reports" SET "content" = "profiles"."intro"
FROM "profiles" WHERE "reports"."target" = 'seeker' AND "profiles"."user_id" = "reports"."seeker_id";--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_scout_id_scouts_id_fk" FOREIGN KEY ("scout_id") REFERENCES "public"."scouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE TABLE "operator_log" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigserial NOT NULL,
	"operator_id" uuid NOT NULL,
	"action" text NOT NULL,
	"label" text,
	"company_id" uuid,
	"seeker_id" uuid,
	"item_id" uuid,
	"reason" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "operator_log_ordinal_unique" UNIQUE("ordinal")
);
--> statement-breakpoint
ALTER TABLE "operator_log" ADD CONSTRAINT "operator_log_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operator_log" ADD CONSTRAINT "operator_log_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "operator_log_company_id_ordinal_index" ON "operator_log" USING btree ("company_id","ordinal");--> statement-breakpoint
CREATE INDEX "operator_log_seeker_id_ordinal_index" ON "operator_log" USING btree ("seeker_id","ordinal");--> statement-breakpoint
CREATE FUNCTION "refuse_log_change"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	RAISE EXCEPTION 'operator_log can only be added to';
END $$;--> statement-breakpoint
CREATE TRIGGER "operator_log_keeps_rows" BEFORE DELETE OR TRUNCATE ON "operator_log"
FOR EACH STATEMENT EXECUTE FUNCTION "refuse_log_change"();--> statement-breakpoint
-- The foreign key that clears a purged seeker's id runs one trigger deep.
CREATE TRIGGER "operator_log_keeps_values" BEFORE UPDATE ON "operator_log"
FOR EACH STATEMENT WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION "refuse_log_change"();
--> statement-breakpoint
CREATE INDEX "users_created_at_index" ON "users" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "scouts_created_at_index" ON "scouts" USING btree ("created_at");
