import { MAX_QUERY_LENGTH } from "@/search/useSearch";
import { TextField } from "@/ui/TextField";

export function SearchField({ query, onChange }: { query: string; onChange(query: string): void }) {
  return (
    <TextField
      label="Search"
      isLabelHidden
      maxFontSizeMultiplier={1.4}
      placeholder="Spots, places or coordinates"
      value={query}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      clearButtonMode="while-editing"
    />
  );
}
