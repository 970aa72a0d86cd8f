import { render } from "@testing-library/react-native";
import { Pressable, Text, TextInput, View } from "react-native";

import { listControls } from "./support/controls.js";

test("listControls reports controls that lack a role or a name", () => {
  render(
    <View>
      <Pressable role="button" onPress={jest.fn()} />
      <Pressable aria-label="Save" onPress={jest.fn()} />
      <Text onPress={jest.fn()}>Read more</Text>
      <TextInput />
    </View>,
  );

  expect(listControls()).toEqual([
    { role: "button", name: undefined },
    { role: undefined, name: "Save" },
    { role: undefined, name: "Read more" },
    { role: "textbox", name: undefined },
  ]);
});
