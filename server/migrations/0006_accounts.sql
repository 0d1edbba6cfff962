ALTER TABLE "sign_in_codes" ADD COLUMN "client_id" text;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "token_hash" text;--> statement-breakpoint
CREATE INDEX "invites_created_by_index" ON "invites" USING btree ("created_by");
