import { act, renderHook } from "@testing-library/react-native";
import { z } from "zod";

import { UserServicesContext } from "#hooks/app/useUserServices";
import { useDraftForm } from "#hooks/drafts/useDraftForm";
import { useTextDraft } from "#hooks/drafts/useTextDraft";
import { createDraftStore } from "#services/drafts/createDraftStore";

import { createTestStorage } from "../../services/collections/testStorage.js";

const DRAFT_KEY = "example";
const DEFAULT_VALUES = {
  title: "",
  tags: ["home", "work"],
  schedule: { date: "2027-02-10", time: "09:00" },
};

let drafts;

function renderWithDrafts(useValue) {
  return renderHook(useValue, {
    wrapper: ({ children }) => (
      <UserServicesContext value={{ drafts }}>{children}</UserServicesContext>
    ),
  }).result;
}

function renderForm(options) {
  return renderWithDrafts(function useExampleForm() {
    return useDraftForm({
      draftKey: DRAFT_KEY,
      schema: z.any(),
      defaultValues: DEFAULT_VALUES,
      ...options,
    });
  });
}

function setTitle(result, title) {
  act(() => result.current.form.setFieldValue("title", title));
}

beforeEach(() => {
  drafts = createDraftStore(createTestStorage());
});

afterEach(() => drafts.waitForWrites());

describe("useDraftForm", () => {
  test("a restored draft gets the default of each field that it lacks", () => {
    drafts.saveDraft(DRAFT_KEY, {
      values: { tags: ["rest"], schedule: { date: null } },
    });

    expect(renderForm().current.form.state.values).toEqual({
      title: "",
      tags: ["rest"],
      schedule: { date: null, time: "09:00" },
    });
  });

  test("removes the draft when the values equal the defaults again", () => {
    const result = renderForm();
    setTitle(result, "Walk");
    expect(drafts.getDraft(DRAFT_KEY).values.title).toBe("Walk");

    setTitle(result, "");

    expect(drafts.getDraft(DRAFT_KEY)).toBeNull();
  });

  test("stores no change after closeDraft", () => {
    const result = renderForm();
    setTitle(result, "Wlak");

    result.current.closeDraft();
    setTitle(result, "Walk");

    expect(drafts.getDraft(DRAFT_KEY)).toBeNull();
  });

  test("submits a restored draft with its stored id", async () => {
    const onSubmit = jest.fn();
    drafts.saveDraft(DRAFT_KEY, { id: "first", values: { title: "Walk" } });
    const result = renderForm({ onSubmit });

    await act(() => result.current.form.handleSubmit());

    expect(onSubmit).toHaveBeenCalledWith(expect.anything(), "first");
  });

  test("submits an unedited form twice with one id", async () => {
    const onSubmit = jest.fn();
    const result = renderForm({ onSubmit });

    await act(() => result.current.form.handleSubmit());
    await act(() => result.current.form.handleSubmit());

    const [[, firstId], [, secondId]] = onSubmit.mock.calls;
    expect(secondId).toBe(firstId);
  });

  test("removeUnchangedDraft keeps an edit made after the submit", async () => {
    drafts.saveDraft(DRAFT_KEY, { id: "first", values: { title: "Walk" } });
    const result = renderForm();

    setTitle(result, "Walk daily");
    await result.current.removeUnchangedDraft("first");

    expect(drafts.getDraft(DRAFT_KEY).values.title).toBe("Walk daily");
  });
});

describe("useTextDraft", () => {
  const useExampleText = () => useTextDraft(DRAFT_KEY);

  test("removes the draft of an emptied input", () => {
    drafts.saveDraft(DRAFT_KEY, { text: "Hello" });
    const result = renderWithDrafts(useExampleText);

    act(() => {
      result.current.setText("");
    });

    expect(drafts.getDraft(DRAFT_KEY)).toBeNull();
  });

  test("removeSentText keeps what was typed after the sent text", () => {
    drafts.saveDraft(DRAFT_KEY, { text: "Hello again" });
    const result = renderWithDrafts(useExampleText);

    act(() => result.current.removeSentText("Hello"));

    expect(result.current.text).toBe(" again");
  });
});
