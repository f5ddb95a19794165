import type { DOMProps } from 'expo/dom';

/** A page scrolls its own content, so its web view must neither scroll nor inset it. */
export const WEB_VIEW_PROPS: DOMProps = {
  style: { flex: 1 },
  scrollEnabled: false,
  bounces: false,
  hideKeyboardAccessoryView: true,
  automaticallyAdjustContentInsets: false,
  contentInsetAdjustmentBehavior: 'never',
};
