import { proxy } from 'valtio';

export const storageFaultStore = proxy<{ messages: string[] }>({ messages: [] });

/** Shows `message` to the user above every screen until it is dismissed. */
export function reportStorageFault(message: string): void {
  if (!storageFaultStore.messages.includes(message)) storageFaultStore.messages.push(message);
}

export function dismissStorageFault(message: string): void {
  storageFaultStore.messages = storageFaultStore.messages.filter((other) => other !== message);
}
