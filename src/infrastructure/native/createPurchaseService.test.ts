import { TaskCancelledError } from '@/lib/task';

import { createPurchaseService } from './createPurchaseService';

function createService() {
  const store = {
    getDisplayPrice: jest.fn(),
    isEntitled: jest.fn().mockResolvedValue(false),
    purchase: jest.fn(),
    syncTransactions: jest.fn(),
    addListener: jest.fn(),
  };
  const service = createPurchaseService(store);
  const updateEntitlement = (isEntitled: boolean) =>
    new Promise((resolve) => {
      service.subscribe(resolve);
      store.isEntitled.mockResolvedValue(isEntitled);
      store.addListener.mock.lastCall[1]();
    });
  return { store, service, updateEntitlement };
}

test.each([
  ['purchased', 'owned'],
  ['pending', 'pending'],
  ['cancelled', 'none'],
])('the outcome %s gives the state %s', async (outcome, expectedState) => {
  const { store, service } = createService();
  store.purchase.mockResolvedValue(outcome);

  expect(await service.purchase()).toBe(expectedState);
});

test('a purchase stays pending when a second request is cancelled', async () => {
  const { store, service } = createService();
  store.purchase.mockResolvedValueOnce('pending').mockResolvedValueOnce('cancelled');
  await service.purchase();

  expect(await service.purchase()).toBe('pending');
});

test('an approved purchase that is refunded is not pending again', async () => {
  const { store, service, updateEntitlement } = createService();
  store.purchase.mockResolvedValue('pending');
  await service.purchase();

  const states = [await updateEntitlement(true), await updateEntitlement(false)];

  expect(states).toEqual(['owned', 'none']);
});

test('a cancelled sign-in cancels the restore', async () => {
  const { store, service } = createService();
  store.syncTransactions.mockResolvedValue('cancelled');

  await expect(service.restore()).rejects.toThrow(TaskCancelledError);
});
