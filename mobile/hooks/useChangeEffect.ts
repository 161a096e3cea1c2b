import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onChange` after each render in which `value` differs, and so not on mount. */
export function useChangeEffect<Value>(
  value: Value,
  onChange: (previousValue: Value) => void,
): void {
  const previousValueRef = useRef(value);
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    const previousValue = previousValueRef.current;
    previousValueRef.current = value;
    if (previousValue !== value) handleChange(previousValue);
  }, [value]);
}
