import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/constants/theme';

import { InputContext, type BareInputProps } from './bare-input';
import { useSheetStyles } from './sheet-styles';

export interface SheetPanelProps {
  tall?: boolean;
  draggable?: boolean;
  onClose: () => void;
  top: ReactNode;
  bottom: ReactNode;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

export function SheetPanel({ tall, draggable = true, onClose, top, bottom, children }: SheetPanelProps): ReactElement {
  const styles = useSheetStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  // The library sizes a sheet by one child only, and this one has three, so their heights are added up here.
  const [topHeight, setTopHeight] = useState(0);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [bottomHeight, setBottomHeight] = useState(0);
  const tallest = window.height - insets.top - space.section;
  const height = tall ? tallest : Math.min(tallest, Math.max(size.control, topHeight + bodyHeight + bottomHeight));
  // The library makes room only for the keyboard of the sheet's own inputs. The page's would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <BottomSheet
      accessible={false}
      snapPoints={[height]}
      enableDynamicSizing={false}
      enablePanDownToClose
      enableContentPanningGesture={draggable}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      onClose={onClose}
      handleComponent={null}
      backdropComponent={Backdrop}
      backgroundStyle={styles.panel}
      style={{ marginHorizontal: Math.max(0, (window.width - size.column) / 2) }}
    >
      <InputContext value={BottomSheetTextInput as ComponentType<BareInputProps>}>
        <View onLayout={(event) => setTopHeight(event.nativeEvent.layout.height)}>
          <View style={styles.handle} />
          {top}
        </View>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View onLayout={(event) => setBodyHeight(event.nativeEvent.layout.height)}>{children}</View>
        </BottomSheetScrollView>
        <View
          onLayout={(event) => setBottomHeight(event.nativeEvent.layout.height)}
          style={{ paddingBottom: insets.bottom }}
        >
          {bottom}
        </View>
      </InputContext>
    </BottomSheet>
  );
}
