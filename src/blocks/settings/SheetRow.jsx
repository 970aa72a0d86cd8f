import { useState } from "react";

import { ListRow } from "#components/lists/ListRow";

/** A ListRow that mounts `renderSheet(onClose)` when it is pressed. */
export function SheetRow({ renderSheet, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow onPress={() => setIsOpen(true)} {...rowProps} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
