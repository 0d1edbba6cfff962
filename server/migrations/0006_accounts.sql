ALTER TABLE "sign_in_codes" ADD COLUMN "client_id" text;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "token_hash" text;--> statement-breakpoint
CREATE INDEX "invites_created_by_index" ON "invites" USING btree ("created_by");--> statement-breakpoint
-- Addresses were stored as pasted, and mail to them bounced.
UPDATE "identities" SET "email" = regexp_replace("email", '^mailto:|[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]', '', 'gi')
WHERE "email" ~* '^mailto:|[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]';
