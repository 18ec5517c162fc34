import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Separator } from "@/ui/Card";
import { RADIUS, useTheme } from "@/ui/theme";

type Props = { index: number; count: number; children: ReactNode };

/** One row of a virtualised list that looks like a RowGroup. */
export function ListCell({ index, count, children }: Props) {
  const backgroundColor = useTheme().colors.card;
  return (
    <View style={[{ backgroundColor }, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {index > 0 && <Separator />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card, marginBottom: 8 },
});
