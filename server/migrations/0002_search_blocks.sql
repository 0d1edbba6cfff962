CREATE TABLE "search_blocks" (
	"tag_key" uuid NOT NULL,
	"block" integer NOT NULL,
	"bits" bit(16384) NOT NULL,
	CONSTRAINT "search_blocks_tag_key_block_pk" PRIMARY KEY("tag_key","block")
);
--> statement-breakpoint
DROP INDEX "search_entries_tags_index";--> statement-breakpoint
ALTER TABLE "search_blocks" ALTER COLUMN "bits" SET STORAGE MAIN;--> statement-breakpoint
INSERT INTO "search_blocks" ("tag_key", "block", "bits")
SELECT md5(tag)::uuid, ordinal / 16384, bit_or(set_bit(B'0'::bit(16384), (16383 - ordinal % 16384)::int, 1))
FROM "search_entries", unnest(tags || '*'::text) AS tag
GROUP BY tag, 2;
