import type { Page } from '@playwright/test';

import type { SavedDataParts } from '@/test/support/savedData';

export interface ScreenState {
  name: string;
  url: string;
  /** Defaults to `SAMPLE_DATA`. */
  savedData?: SavedDataParts | string;
  /** Run in order. A string taps the button of that name. */
  steps?: (string | ((page: Page) => Promise<unknown>))[];
  /** Visible once the state is reached. */
  text: string;
}

export const fillSearch = (query: string) => (page: Page) => page.getByRole('searchbox').fill(query);
