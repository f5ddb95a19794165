import { useEffect, useEffectEvent } from 'react';
import type { Handover } from './Handover';

export function useHandover<Value>(handover: Handover<Value>, onReceive: (value: Value) => void): void {
  const receiveValue = useEffectEvent(onReceive);
  useEffect(() => handover.attachReceiver((value) => receiveValue(value)), [handover]);
}
