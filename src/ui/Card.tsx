import { Children, createContext, Fragment, isValidElement, type ReactNode, use } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { LabelColumnProvider } from './LabelColumnProvider';
import { Separator, SEPARATOR_INSET } from './Separator';
import type { ColorName } from './theme/colors';
import { CARD_PADDING, RADIUS } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';

/** A sheet provides `surfaceRaised`, so that its cards stand out from it in the dark theme. */
export const CardColorContext = createContext<ColorName>('surface');

function useCardColor(): string {
  return useTheme().colors[use(CardColorContext)];
}

interface CardProps {
  children: ReactNode;
  /** Pads free-form content. Otherwise each child is a row, and separators are drawn between them. */
  isPadded?: boolean;
  separatorInset?: number;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  isPadded = false,
  separatorInset = SEPARATOR_INSET.text,
  style,
}: CardProps): ReactNode {
  const backgroundColor = useCardColor();
  return (
    <View style={[styles.top, styles.bottom, isPadded && styles.padded, { backgroundColor }, style]}>
      <LabelColumnProvider>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && !isPadded && <Separator inset={separatorInset} />}
            {child}
          </Fragment>
        ))}
      </LabelColumnProvider>
    </View>
  );
}

interface CardItemProps extends Pick<CardProps, 'children' | 'separatorInset'> {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card whose rows are the items of a virtualized list. */
export function CardItem({
  children,
  isFirst,
  isLast,
  separatorInset = SEPARATOR_INSET.text,
}: CardItemProps): ReactNode {
  const backgroundColor = useCardColor();
  return (
    <View style={[isFirst && styles.top, isLast && styles.bottom, { backgroundColor }]}>
      {children}
      {/* Every item has one height, because FlashList ignores a change of one point in a recycled item. */}
      {!isLast && (
        <View style={styles.itemSeparator}>
          <Separator inset={separatorInset} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card, overflow: 'hidden' },
  bottom: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card, overflow: 'hidden' },
  itemSeparator: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  padded: { padding: CARD_PADDING, gap: 8 },
});
