import { StyleSheet } from "react-native";

import { TextField } from "#components/inputs/TextField";
import { CONTROL_HEIGHT } from "#styles/tokens";

/** A TextField for one line of text, which wraps and grows instead of scrolling. */
export function WrappingTextField({ onChangeText, style, ...fieldProps }) {
  return (
    <TextField
      multiline
      submitBehavior="blurAndSubmit"
      // A paste can contain line breaks.
      onChangeText={(text) => onChangeText(text.replace(/[\r\n]+/g, " "))}
      style={[styles.input, style]}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: CONTROL_HEIGHT },
});
