import { act, render, screen } from '@testing-library/react-native';
import { useAssets } from 'expo-asset';
import { createRef } from 'react';

import { WebViewMapHost } from '@/adapters/WebViewMapHost';
import { parsePageMessage } from '@/map/protocol/messages';

const PAGE_URI = 'file:///var/mobile/Caches/ExponentAsset-1a2b.html';

/** The `postMessage` mock of each WebView that has been mounted, oldest first. */
const mockPostFunctions = [];

jest.mock('@/assets/map/map.html', () => 1, { virtual: true });
jest.mock('expo-asset', () => ({ useAssets: jest.fn() }));
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => {
        mockPostFunctions.push(jest.fn());
        return { postMessage: mockPostFunctions.at(-1) };
      }, []);
      return <View testID="webView" {...props} />;
    },
  };
});

function renderHost() {
  const ref = createRef();
  const onMessage = jest.fn();
  render(<WebViewMapHost ref={ref} onMessage={onMessage} />);
  return { ref, onMessage };
}

const getWebViewProps = () => screen.getByTestId('webView').props;

beforeEach(() => {
  mockPostFunctions.length = 0;
  jest.mocked(useAssets).mockReturnValue([[{ localUri: PAGE_URI }], undefined]);
});

test('loads the page from its local file', () => {
  renderHost();
  expect(getWebViewProps()).toMatchObject({ source: { uri: PAGE_URI }, allowFileAccess: true });
});

test('passes messages in both directions', () => {
  const { ref, onMessage } = renderHost();
  ref.current.postMessage('to page');
  getWebViewProps().onMessage({ nativeEvent: { data: 'to app' } });
  expect(mockPostFunctions[0]).toHaveBeenCalledWith('to page');
  expect(onMessage).toHaveBeenCalledWith('to app');
});

test.each([
  [PAGE_URI, true],
  ['file:///private/var/mobile/Caches/ExponentAsset-1a2b.html', true],
  ['https://example.com/ExponentAsset-1a2b.html', false],
  ['file:///var/mobile/Documents/track.gpx', false],
  ['tel:000', false],
])('answers a request for %s with %s', (url, isAllowed) => {
  renderHost();
  expect(getWebViewProps().originWhitelist).toEqual(['*']);
  expect(getWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'replaces the WebView after %s',
  (eventName) => {
    const { ref } = renderHost();
    act(() => getWebViewProps()[eventName]());
    ref.current.postMessage('state');
    expect(mockPostFunctions.map((post) => post.mock.calls)).toEqual([[], [['state']]]);
  },
);

test('reports a page that fails to load as a fatal error', () => {
  const { onMessage } = renderHost();
  getWebViewProps().onError({ nativeEvent: { description: 'net::ERR_FILE_NOT_FOUND' } });
  expect(parsePageMessage(onMessage.mock.calls[0][0])).toMatchObject({ isFatal: true });
});

test('reports an asset that cannot be copied as a fatal error', () => {
  jest.mocked(useAssets).mockReturnValue([undefined, new Error('No space left')]);
  const { onMessage } = renderHost();
  expect(parsePageMessage(onMessage.mock.calls[0][0])).toEqual({
    type: 'pageError',
    message: 'No space left',
    isFatal: true,
  });
});
