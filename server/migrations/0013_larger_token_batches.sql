ALTER INDEX "search_entries_verified_tokens" SET (gin_pending_list_limit=2048);--> statement-breakpoint
ALTER INDEX "search_entries_unverified_tokens" SET (gin_pending_list_limit=768);
