CREATE TABLE "backfills" (
	"name" text PRIMARY KEY NOT NULL,
	"version" text NOT NULL,
	"last_key" text,
	"rows_done" integer NOT NULL,
	"finished" boolean NOT NULL
);
--> statement-breakpoint
ALTER TABLE "inbox_messages" ALTER COLUMN "title" SET DEFAULT '';--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "suspended_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "suspended_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "inbox_messages" ADD COLUMN "type" text;--> statement-breakpoint
ALTER TABLE "inbox_messages" ADD COLUMN "notice_values" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "suspended" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "images" ADD COLUMN "small" "bytea";
