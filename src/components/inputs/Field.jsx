import { StyleSheet, View } from "react-native";

import { Row } from "#components/containers/Row";
import { FieldError } from "#components/inputs/FieldError";
import { AppText } from "#components/texts/AppText";

/**
 * Puts `label` above any input and `error` (or else `hint`) below it.
 * `counter` is an element at the end of the lower line.
 */
export function Field({ label, error, hint, counter, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {error || hint || counter ? (
        <Row align="flex-start" gap="md">
          <View style={styles.message}>
            <FieldError message={error} />
            {hint && !error ? (
              <AppText variant="caption" color="secondaryText">
                {hint}
              </AppText>
            ) : null}
          </View>
          {counter}
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  message: { flex: 1 },
});
