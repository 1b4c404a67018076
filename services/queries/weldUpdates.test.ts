import {InfiniteQueryObserver, QueryObserver} from '@tanstack/react-query';

import type {Page, Pins, Weld} from '../../models/api';
import {buildWeld, PROJECT_ID} from '../../test/factories';
import {flushPromises} from '../../test/fakes/manualClock';
import type {Api} from '../api/Api';
import {createQueryClient} from './queryClient';
import {queryKeys} from './queryKeys';
import {flattenPages, getSummaryQuery, getWeldListQuery} from './welds';
import {applyWeldUpdate} from './weldUpdates';

const oldWeld = buildWeld({startedAt: '2026-07-01T08:00:00Z'});
const newWeld = buildWeld({startedAt: '2026-07-01T09:00:00Z'});

async function observeFeed() {
  const listWelds = jest.fn(
    async (): Promise<Page<Weld>> => ({items: [oldWeld], nextCursor: null}),
  );
  const getSummary = jest.fn(async () => ({days: []}));
  // These tests reach no other endpoint.
  const api = {welds: {listWelds, getSummary}} as unknown as Api;
  const queryClient = createQueryClient();
  const feedQuery = getWeldListQuery(api, PROJECT_ID);
  const feed = new InfiniteQueryObserver(queryClient, feedQuery);
  const summary = new QueryObserver(queryClient, {
    ...getSummaryQuery(api, PROJECT_ID),
    staleTime: Infinity,
  });
  summary.subscribe(() => undefined);
  await feed.refetch();
  await flushPromises();
  getSummary.mockClear();
  return {
    queryClient,
    feed,
    listWelds,
    getSummary,
    getWelds: () => flattenPages(queryClient.getQueryData(feedQuery.queryKey)),
  };
}

test('keeps the objects of the other welds when one is added', async () => {
  const {queryClient, getWelds} = await observeFeed();
  const [cachedWeld] = getWelds();

  applyWeldUpdate(queryClient, newWeld);

  expect(getWelds()[1]).toBe(cachedWeld);
});

test('keeps the data object of a list when a refetch brings no change', async () => {
  const {feed} = await observeFeed();
  const {data} = await feed.refetch();

  expect((await feed.refetch()).data).toBe(data);
});

test('keeps a weld that arrives while an older response is in flight', async () => {
  const {queryClient, feed, getWelds} = await observeFeed();
  const refetch = feed.refetch();

  applyWeldUpdate(queryClient, newWeld);
  await refetch;

  expect(getWelds()).toEqual([newWeld, oldWeld]);
});

test('reloads the counts twice for a burst of new welds', async () => {
  const {queryClient, getSummary} = await observeFeed();

  for (let index = 0; index < 50; index++) {
    applyWeldUpdate(queryClient, buildWeld());
  }
  await flushPromises();

  expect(getSummary).toHaveBeenCalledTimes(2);
});

test('does not reload the counts for a note', async () => {
  const {queryClient, getSummary} = await observeFeed();

  applyWeldUpdate(queryClient, {...oldWeld, note: 'Checked on site'});
  await flushPromises();

  expect(getSummary).not.toHaveBeenCalled();
});

test('keeps an invalidation when an older detail response arrives after it', () => {
  const queryClient = createQueryClient();
  const detail = {...oldWeld, photos: [], history: []};
  applyWeldUpdate(queryClient, {...detail, status: 'invalid'});

  applyWeldUpdate(queryClient, detail);

  expect(
    queryClient.getQueryData(queryKeys.weld(PROJECT_ID, oldWeld.id)),
  ).toMatchObject({status: 'invalid'});
});

test('keeps an invalidation from a response when an older refetch of the detail ends after it', async () => {
  const queryClient = createQueryClient();
  const queryKey = queryKeys.weld(PROJECT_ID, oldWeld.id);
  const detail = {...oldWeld, photos: [], history: []};
  const refetch = queryClient.fetchQuery({
    queryKey,
    queryFn: async () => detail,
  });

  applyWeldUpdate(queryClient, {...detail, status: 'invalid'});
  await refetch;

  expect(queryClient.getQueryData(queryKey)).toMatchObject({status: 'invalid'});
});

const pinsKey = queryKeys.pins(PROJECT_ID);

function cacheEmptyPins() {
  const queryClient = createQueryClient();
  queryClient.setQueryData<Pins>(pinsKey, {
    barcodes: [],
    ids: [],
    lats: [],
    lngs: [],
    accuraciesM: [],
    outcomes: [],
    barcodeIndexes: [],
    withoutPositionIds: [],
  });
  return queryClient;
}

test('counts a weld without a position once, without reloading the pins', () => {
  const queryClient = cacheEmptyPins();
  const weld = buildWeld({lat: null, lng: null});

  applyWeldUpdate(queryClient, weld);
  applyWeldUpdate(queryClient, weld);

  expect(queryClient.getQueryState(pinsKey)).toMatchObject({
    data: {withoutPositionIds: [weld.id]},
    isInvalidated: false,
  });
});

test('adds one pin for a weld and updates it when the weld is invalidated', () => {
  const queryClient = cacheEmptyPins();

  applyWeldUpdate(queryClient, newWeld);
  applyWeldUpdate(queryClient, {...newWeld, status: 'invalid'});

  expect(queryClient.getQueryData(pinsKey)).toMatchObject({
    ids: [newWeld.id],
    outcomes: ['invalid'],
    barcodes: [newWeld.barcode],
    barcodeIndexes: [0],
  });
});
