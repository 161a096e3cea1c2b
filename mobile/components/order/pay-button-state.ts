/** The state of every button that pays. Each one waits for a current quote. */
export interface PayButtonState {
  disabled: boolean;
  isLoading: boolean;
}
