import { PREMIUM_WASH } from '../../support/catalogue';
import type { Account, Purchase } from '../support/AccountFactory';
import { dropResponse, interceptRequests } from '../support/network';
import type { StateContext } from './AppState';
import type { Purchases } from './purchases';

export async function openScanResult({ app, operator }: StateContext, code: string): Promise<void> {
  await app.signIn(operator);
  await app.scanCode(code);
}

export async function openAccount(
  context: StateContext,
  ...purchases: Purchases
): Promise<Account> {
  const account = await context.accounts.createAccount(...purchases);
  await openScanResult(context, account.code);
  return account;
}

export async function selectService({ app }: StateContext, purchase: Purchase): Promise<void> {
  await app
    .getServiceCard(purchase.serviceName_en)
    .or(app.getServiceCard(purchase.serviceName_lt))
    .tap();
  await app.page.getByRole('dialog').waitFor();
}

export async function openConfirmSheet(
  context: StateContext,
  purchase: Purchase = PREMIUM_WASH,
): Promise<Account> {
  const account = await openAccount(context, purchase);
  await selectService(context, purchase);
  return account;
}

/** Ends at the Confirm sheet, with a redemption that the server has committed. */
export async function confirmWithLostResponse(context: StateContext): Promise<Account> {
  const { app, t } = context;
  const account = await openConfirmSheet(context);
  await interceptRequests(app.page, '/redemptions', dropResponse, { times: 1 });
  await app.getButton(t('confirm.submit')).tap();
  await app.getText(t('confirm.networkTitle')).waitFor();
  return account;
}

/** Ends at Scan result, with a redemption that the server has committed. */
export async function cancelAfterLostResponse(context: StateContext): Promise<Account> {
  const { app, t } = context;
  const account = await confirmWithLostResponse(context);
  await app.getButton(t('common.cancel')).tap();
  await app.getText(t('entitlement.unconfirmed')).waitFor();
  return account;
}

/** Ends at Scan result, with the notice that an unconfirmed redemption was recorded. */
export async function showRecordedNotice(context: StateContext): Promise<void> {
  const { app, t } = context;
  const { code } = await cancelAfterLostResponse(context);
  await app.getButton(t('result.scanNext')).tap();
  await app.enterCode(code);
  await app.getText(t('result.title')).waitFor();
  await app.getText(t('recordedNotice.body')).waitFor();
}
