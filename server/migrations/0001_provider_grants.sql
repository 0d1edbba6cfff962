CREATE TABLE "database_purpose" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"purpose" text NOT NULL,
	CONSTRAINT "database_purpose_only_row" CHECK ("database_purpose"."only_row")
);
--> statement-breakpoint
CREATE TABLE "provider_grants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"provider" text NOT NULL,
	"sealed_token" text NOT NULL,
	"retry_at" timestamp(3) with time zone,
	CONSTRAINT "provider_grants_user_id_unique" UNIQUE("user_id")
);
--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "sealed_token" text;--> statement-breakpoint
ALTER TABLE "provider_grants" ADD CONSTRAINT "provider_grants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;