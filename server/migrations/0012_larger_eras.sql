DROP INDEX "search_entries_tokens_index";--> statement-breakpoint
-- Every entry keeps its place. The server fills in the tokens before it answers.
ALTER TABLE "search_entries"
	ALTER COLUMN "era" TYPE integer USING ordinal / 32768,
	ALTER COLUMN "tokens" TYPE tsvector USING '';--> statement-breakpoint
-- The rewrite forgets this. Compressing the tokens would double the time that a row takes to write.
ALTER TABLE "search_entries" ALTER COLUMN "tokens" SET STORAGE EXTERNAL;--> statement-breakpoint
CREATE INDEX "search_entries_verified_tokens" ON "search_entries" USING gin ("tokens") WITH (gin_pending_list_limit=448) WHERE verified;--> statement-breakpoint
CREATE INDEX "search_entries_unverified_tokens" ON "search_entries" USING gin ("tokens") WITH (gin_pending_list_limit=160) WHERE not verified;
