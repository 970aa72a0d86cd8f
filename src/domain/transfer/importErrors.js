import { AppError } from "#domain/common/errors";

/** A file that cannot be imported at all. `values` go into the user's message. */
export class ImportFileError extends AppError {
  constructor(reason, values = {}) {
    super(reason, `Import file was rejected with reason ${reason}`);
    this.values = values;
  }
}
