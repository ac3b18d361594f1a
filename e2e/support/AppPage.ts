import type { CDPSession, Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { NotificationPermission } from '@/services/PushGateway';

import type { ApiUser } from './ApiClient';

interface OpenOptions {
  /** Starts signed in as this user. */
  user?: ApiUser;
  /** A deep-link path. */
  path?: string;
  notificationPermission?: NotificationPermission;
}

/** The app in the browser preview. */
export class AppPage {
  private devTools: CDPSession | undefined;

  constructor(
    readonly page: Page,
    private readonly apiUrl: string,
    private readonly t: TFunction,
  ) {}

  async open({
    user,
    path = '',
    notificationPermission = 'granted',
  }: OpenOptions = {}): Promise<void> {
    await this.page.addInitScript((options) => (window.previewOptions = options), {
      apiUrl: this.apiUrl,
      notificationPermission,
    });
    if (user) {
      // Any file of the preview gives access to its storage without starting the app.
      await this.page.goto('/metadata.json');
      const session = JSON.stringify({ token: user.token, userId: user.id, hasProfile: true });
      await this.page.evaluate((value) => localStorage.setItem('pipkin.session', value), session);
    }
    await this.page.goto(`/${path}`);
  }

  /** A string matches the whole name. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A string matches the whole text. Screens and sheets that are covered are ignored. */
  getText(text: string | RegExp): Locator {
    const uncoveredElements = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page
      .getByText(text, { exact: true })
      .and(uncoveredElements)
      .filter({ visible: true });
  }

  openTab(tab: 'Trade' | 'Timeline' | 'News' | 'School' | 'MyPage'): Promise<void> {
    return this.page.getByRole('tab', { name: this.t(`common.tabs.${tab}`), exact: true }).click();
  }

  async openPair(pairCode: string): Promise<void> {
    await this.getButton(new RegExp(`^${pairCode}.*%$`)).click();
  }

  chooseDirection(direction: 'up' | 'down'): Promise<void> {
    return this.page.getByRole('radio', { name: this.t(`trading.direction.${direction}`) }).click();
  }

  async setSafeAreaInsets(insets: { top: number; bottom: number }): Promise<void> {
    this.devTools ??= await this.page.context().newCDPSession(this.page);
    await this.devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.page.context().setOffline(isOffline);
  }

  /** Starts the app again in airplane mode, once its persisted cache contains `cachedText`. */
  async restartOffline(cachedText: string): Promise<void> {
    await this.page.waitForFunction(
      (text) => Object.values(localStorage).some((value) => value.includes(text)),
      cachedText,
    );
    // A phone has the app's own files without a network.
    await this.page.route('/**', async (route) => route.fulfill({ response: await route.fetch() }));
    // Chromium treats a fulfilled page as public, so it needs this to reach the dev server again.
    const { origin } = new URL(this.page.url());
    await this.page.context().grantPermissions(['local-network-access'], { origin });
    // An attached session would reset `navigator.onLine` at the next page load.
    await this.devTools?.detach();
    this.devTools = undefined;
    await this.setOffline(true);
    await this.page.goto('/');
  }
}
