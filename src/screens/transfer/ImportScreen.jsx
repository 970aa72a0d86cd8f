import { ImportPreview } from "#blocks/transfer/ImportPreview";
import { ImportStart } from "#blocks/transfer/ImportStart";
import { useImportFile } from "#hooks/transfer/useImport";

export function ImportScreen() {
  const { mutation, progress } = useImportFile();

  return mutation.data ? (
    <ImportPreview
      file={mutation.data}
      onChooseAnother={() => mutation.mutate()}
    />
  ) : (
    <ImportStart mutation={mutation} progress={progress} />
  );
}
