import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "#components/buttons/IconButton";
import { TextField } from "#components/inputs/TextField";

/** A TextField that masks its value, with a button that reveals it. */
export function PasswordField(fieldProps) {
  const { t } = useTranslation("common");
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      accessory={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={isRevealed ? t("hidePassword") : t("showPassword")}
          color="secondaryText"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
