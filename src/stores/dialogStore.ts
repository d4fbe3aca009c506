import { createStore } from 'zustand';

export interface Confirmation {
  title: string;
  /** Says what will happen. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface DialogState {
  toast: { message: string; isError: boolean } | null;
  confirmation: (Confirmation & { resolve(isConfirmed: boolean): void }) | null;
  /** The number to show on a device without a dialer. */
  undialledPhone: string | null;
}

export function createDialogStore() {
  return createStore<DialogState>()(() => ({
    toast: null,
    confirmation: null,
    undialledPhone: null,
  }));
}
