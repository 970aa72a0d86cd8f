// The elements of a FHIR R4 Questionnaire that the conversion reads.
import { z } from "zod";

const createListSchema = (schema) => z.array(schema).default([]);

// FHIR forbids ignoring a modifier extension.
const modifierExtension = z.never("is not supported").optional();

const extensionSchema = z.object({
  url: z.string(),
  valueBoolean: z.boolean().optional(),
  valueCode: z.string().optional(),
  valueDecimal: z.number().optional(),
  valueMarkdown: z.string().optional(),
  valueString: z.string().optional(),
  get extension() {
    return createListSchema(extensionSchema);
  },
});

const elementSchema = z.object({
  extension: createListSchema(extensionSchema),
  modifierExtension,
});

/** A primitive's extensions are in a sibling whose name starts with "_". */
const defineText = (name) => ({
  [name]: z.string().optional(),
  [`_${name}`]: elementSchema.optional(),
});

const codingSchema = elementSchema.extend({
  system: z.string().optional(),
  code: z.string().optional(),
  ...defineText("display"),
});

const itemSchema = z.object({
  ...elementSchema.shape,
  ...defineText("text"),
  linkId: z.string(),
  type: z.string(),
  code: createListSchema(codingSchema),
  repeats: z.boolean().optional(),
  readOnly: z.boolean().optional(),
  enableWhen: createListSchema(z.object({ question: z.string() })),
  answerValueSet: z.string().optional(),
  answerOption: createListSchema(
    elementSchema.extend({ valueCoding: codingSchema.optional() }),
  ),
  get item() {
    return createListSchema(itemSchema);
  },
});

const containedSchema = z.object({
  resourceType: z.string(),
  id: z.string().optional(),
  url: z.string().optional(),
  expansion: z
    .object({
      contains: createListSchema(
        codingSchema.extend({
          contains: z.never("nested options are not supported").optional(),
        }),
      ),
    })
    .optional(),
  compose: z
    .object({
      include: createListSchema(
        z.object({ concept: createListSchema(codingSchema) }),
      ),
      exclude: z.never("is not supported").optional(),
    })
    .optional(),
});

export const questionnaireResourceSchema = elementSchema.extend({
  ...defineText("title"),
  ...defineText("name"),
  ...defineText("copyright"),
  language: z.string().default("en"),
  code: createListSchema(codingSchema),
  contained: createListSchema(containedSchema),
  item: createListSchema(itemSchema),
});
