export interface ConfirmationRequest {
  title: string;
  message: string;
  /** The label of the destructive button. */
  confirmLabel: string;
  cancelLabel?: string;
}

export interface SystemUi {
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Makes native sheets, pickers and keyboards follow the app's appearance. */
  setColorScheme(colorScheme: 'light' | 'dark'): void;
}
