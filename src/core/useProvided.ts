import { useContext, type Context } from 'react';

/** Reads a context that the app's root always fills. */
export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error('A context was read outside its provider');
  return value;
}
