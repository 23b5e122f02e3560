CREATE TABLE "search_revision" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"revision" uuid NOT NULL
);
--> statement-breakpoint
DROP INDEX "person_documents_tier_0", "person_documents_tier_1", "person_documents_tier_2", "person_documents_tier_3";--> statement-breakpoint
DROP INDEX "title_documents_tier_0", "title_documents_tier_1", "title_documents_tier_2", "title_documents_tier_3";--> statement-breakpoint
-- Turns `| the batman | batman |` into `the batman`. A spelling that only drops an article has no whole-name token.
CREATE FUNCTION "convert_document_names"("names" text, "tokens" tsvector) RETURNS text LANGUAGE sql AS $$
	SELECT coalesce(string_agg(spelling, '|' ORDER BY ordinality), '')
	FROM string_to_table(btrim(names, '| '), ' | ') WITH ORDINALITY AS spellings (spelling, ordinality)
	WHERE left('=' || replace(spelling, ' ', ''), 200) = ANY (tsvector_to_array(tokens))
$$;--> statement-breakpoint
ALTER TABLE "person_documents" ALTER COLUMN "names" TYPE text USING "convert_document_names"("names", "tokens"), DROP COLUMN "tier", DROP COLUMN "tokens";--> statement-breakpoint
ALTER TABLE "title_documents" ALTER COLUMN "names" TYPE text USING "convert_document_names"("names", "tokens"), DROP COLUMN "tier", DROP COLUMN "tokens";--> statement-breakpoint
DROP FUNCTION "convert_document_names";
