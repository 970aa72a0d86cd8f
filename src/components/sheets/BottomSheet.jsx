import { createContext, useContext, useLayoutEffect, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppModal } from "#components/sheets/AppModal";
import { SheetAccessoryContext } from "#components/sheets/SheetAccessoryContext";
import { SheetPanel } from "#components/sheets/SheetPanel";
import { spacing } from "#styles/tokens";
import { useTheme } from "#styles/useTheme";

const MIN_BACKDROP_HEIGHT = 56;

// Inside a sheet, the function that sets the panel shown in its place.
const NestedPanelContext = createContext(null);

function NestedSheet({ title, onClose, footer, children }) {
  const setNestedPanel = useContext(NestedPanelContext);
  useLayoutEffect(() => {
    setNestedPanel({ title, onClose, footer, children });
    return () => setNestedPanel(null);
  }, [setNestedPanel, title, onClose, footer, children]);
  return null;
}

function ModalSheet({ isVisible, title, onClose, footer, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const accessory = useContext(SheetAccessoryContext);
  const [nestedPanel, setNestedPanel] = useState(null);
  const handleClose = nestedPanel?.onClose ?? onClose;

  return (
    <AppModal isVisible={isVisible} onClose={handleClose}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={handleClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[
          styles.container,
          { paddingTop: insets.top + MIN_BACKDROP_HEIGHT },
        ]}
      >
        <SheetPanel
          title={title}
          onClose={onClose}
          footer={footer}
          isHidden={nestedPanel !== null}
        >
          <NestedPanelContext value={setNestedPanel}>
            {children}
          </NestedPanelContext>
        </SheetPanel>
        {nestedPanel && <SheetPanel {...nestedPanel} />}
      </KeyboardAvoidingView>
      <View
        style={[styles.accessory, { top: insets.top, right: insets.right }]}
      >
        {accessory}
      </View>
    </AppModal>
  );
}

/**
 * A modal sheet whose children scroll, 16 pt apart, above the keyboard. The
 * close button, the backdrop and the system's back action call `onClose`.
 * `footer` stays in view below the children.
 * Inside another sheet, it replaces that one's panel: on iOS, a modal that
 * unmounts while it presents a second one stays on screen.
 */
export function BottomSheet({ isVisible, ...panelProps }) {
  const isNested = useContext(NestedPanelContext) !== null;

  if (isNested) {
    return isVisible ? <NestedSheet {...panelProps} /> : null;
  }
  return <ModalSheet isVisible={isVisible} {...panelProps} />;
}

const styles = StyleSheet.create({
  container: { alignItems: "center", flex: 1, justifyContent: "flex-end" },
  accessory: {
    marginRight: spacing.lg,
    marginTop: spacing.xs,
    position: "absolute",
  },
});
