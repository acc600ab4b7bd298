import { StyleSheet, type TextStyle } from 'react-native';

/** A style for each of the theme's tokens. A browser works such a style out once, and an inline one on every render. */
export function tokenStyles<Property extends keyof TextStyle, Token extends string>(
  property: Property,
  tokens: Record<Token, TextStyle[Property]>,
): Record<Token, Pick<TextStyle, Property>> {
  const styles = Object.entries(tokens).map(([token, value]) => [token, { [property]: value }]);
  return StyleSheet.create(Object.fromEntries(styles) as Record<Token, Pick<TextStyle, Property>>);
}
