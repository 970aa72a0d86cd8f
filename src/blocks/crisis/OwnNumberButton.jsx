import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PhoneCallButton } from "#blocks/crisis/PhoneCallButton";
import { PhoneNumberSheet } from "#blocks/crisis/PhoneNumberSheet";
import { Button } from "#components/buttons/Button";
import { LinkButton } from "#components/buttons/LinkButton";
import { Stack } from "#components/containers/Stack";
import { useOwnNumber } from "#hooks/crisis/useOwnNumber";
import { useIsLocked } from "#hooks/lock/useIsLocked";

/** Calls the user's number `name`, or asks for it unless the app is locked. */
export function OwnNumberButton({ name, variant }) {
  const { t } = useTranslation("crisis");
  const { phoneNumber } = useOwnNumber(name);
  const isLocked = useIsLocked();
  const [isEditing, setIsEditing] = useState(false);
  const handleEdit = () => setIsEditing(true);

  if (isLocked && !phoneNumber) {
    return null;
  }
  return (
    <Stack gap="xs">
      {phoneNumber ? (
        <>
          <PhoneCallButton
            title={t(`numbers.${name}.call`)}
            phoneNumber={phoneNumber}
            variant={variant}
          />
          {!isLocked && (
            <LinkButton
              label={t(`numbers.${name}.change`)}
              onPress={handleEdit}
            />
          )}
        </>
      ) : (
        <Button
          label={t(`numbers.${name}.add`)}
          icon={Plus}
          variant={variant}
          onPress={handleEdit}
        />
      )}
      {isEditing && (
        <PhoneNumberSheet name={name} onClose={() => setIsEditing(false)} />
      )}
    </Stack>
  );
}
