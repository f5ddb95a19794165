import type { ReactNode } from 'react';
import { Message, type MessageProps } from './Message';
import { Sheet } from './Sheet';
import type { SheetProps } from './sheet/SheetProps';

type MessageSheetProps = MessageProps & Pick<SheetProps, 'footer' | 'children' | 'onClose'>;

/** A prompt: a sheet that opens with a `Message` instead of a header, and has its answers in `footer`. */
export function MessageSheet({ footer, children, onClose, ...messageProps }: MessageSheetProps): ReactNode {
  return (
    <Sheet title={messageProps.title} hasHeader={false} footer={footer} onClose={onClose}>
      <Message {...messageProps} />
      {children}
    </Sheet>
  );
}
