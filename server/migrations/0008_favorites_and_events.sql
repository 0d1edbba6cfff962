CREATE TABLE "card_views" (
	"seeker_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"day" date NOT NULL,
	"viewed_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "card_views_seeker_id_company_id_day_pk" PRIMARY KEY("seeker_id","company_id","day")
);
--> statement-breakpoint
CREATE TABLE "favorite_answers" (
	"seeker_id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"ordinal" bigserial NOT NULL,
	"answer" text,
	"answered_at" timestamp(3) with time zone NOT NULL,
	"notified_at" timestamp(3) with time zone,
	CONSTRAINT "favorite_answers_seeker_id_company_id_pk" PRIMARY KEY("seeker_id","company_id"),
	CONSTRAINT "favorite_answers_answer" CHECK ("favorite_answers"."answer" in ('interested', 'dismissed'))
);
--> statement-breakpoint
CREATE TABLE "former_company_names" (
	"company_id" uuid NOT NULL,
	"ordinal" bigserial NOT NULL,
	"name" text NOT NULL,
	"renamed_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "former_company_names_company_id_ordinal_pk" PRIMARY KEY("company_id","ordinal")
);
--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "revision" integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE "card_views" ADD CONSTRAINT "card_views_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "card_views" ADD CONSTRAINT "card_views_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "favorite_answers" ADD CONSTRAINT "favorite_answers_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "favorite_answers" ADD CONSTRAINT "favorite_answers_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "former_company_names" ADD CONSTRAINT "former_company_names_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "card_views_viewed_at_index" ON "card_views" USING btree ("viewed_at");
--> statement-breakpoint
CREATE INDEX "events_published_by_company" ON "events" USING btree ("company_id","starts_at","id") WHERE "events"."status" in ('published');
--> statement-breakpoint
CREATE INDEX "events_drafts_by_company" ON "events" USING btree ("company_id") WHERE not "events"."was_published";
--> statement-breakpoint
CREATE INDEX "favorite_answers_company_id_ordinal_index" ON "favorite_answers" USING btree ("company_id","ordinal") WHERE "favorite_answers"."answer" in ('interested');
--> statement-breakpoint
-- A company that has gone takes its running events with it.
WITH "orphaned" AS (
	UPDATE "events" SET "status" = 'cancelled', "booked_count" = 0
	FROM "companies"
	WHERE "companies"."id" = "events"."company_id" AND NOT "companies"."listed"
		AND "events"."status" = 'published' AND "events"."ends_at" > now()
	RETURNING "events"."id"
)
UPDATE "bookings" SET "status" = 'cancelled' WHERE "event_id" IN (SELECT "id" FROM "orphaned");
