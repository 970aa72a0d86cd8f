import { useField } from "@tanstack/react-form";

import { PrivacySwitch } from "#blocks/consent/PrivacySwitch";
import { OfflineUnshareNotice } from "#blocks/journal/editor/OfflineUnshareNotice";
import { ListGroup } from "#components/lists/ListGroup";

export function PrivacyField({ form, original }) {
  const { state, handleChange } = useField({ form, name: "isPrivate" });
  const isPrivate = state.value;

  return (
    <>
      <ListGroup>
        <PrivacySwitch isPrivate={isPrivate} onChange={handleChange} />
      </ListGroup>
      {isPrivate && <OfflineUnshareNotice registration={original} />}
    </>
  );
}
