import {fireEvent, render, screen} from '@testing-library/react-native';
import {NativeWebPageView} from './webPageView';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

const PAGE_URL = 'https://example.com/releases';

function renderView() {
  const callbacks = {
    onProgress: jest.fn(),
    onPageChange: jest.fn(),
    onError: jest.fn(),
  };
  render(<NativeWebPageView url={PAGE_URL} {...callbacks} />);
  return callbacks;
}

test('loads the URL in a private session', () => {
  renderView();

  expect(screen.root.props).toMatchObject({
    source: {uri: PAGE_URL},
    incognito: true,
  });
});

test('leaves no navigation that bypasses the callback', () => {
  renderView();

  expect(screen.root.props).toMatchObject({
    originWhitelist: ['*'],
    setSupportMultipleWindows: false,
    allowsLinkPreview: false,
  });
});

test.each([
  ['https://example.com/next', true],
  ['http://example.com/', false],
  ['https://example.com@example.org/', false],
  ['intent://scan/#Intent;end', false],
  ['tel:123', false],
  ['file:///data/', false],
])('answers a navigation to %s with %s', (url, isAllowed) => {
  renderView();

  expect(screen.root.props.onShouldStartLoadWithRequest({url})).toBe(isAllowed);
});

test('reports the progress', () => {
  const {onProgress} = renderView();

  fireEvent(screen.root, 'loadProgress', {nativeEvent: {progress: 0.4}});

  expect(onProgress).toHaveBeenCalledWith(0.4);
});

test('reports the URL and title', () => {
  const {onPageChange} = renderView();

  fireEvent(screen.root, 'navigationStateChange', {url: PAGE_URL, title: 'v2'});

  expect(onPageChange).toHaveBeenCalledWith({url: PAGE_URL, title: 'v2'});
});

test('reports an error when Android starts an http page anyway', () => {
  const {onError} = renderView();

  fireEvent(screen.root, 'navigationStateChange', {url: 'http://example.com/'});

  expect(onError).toHaveBeenCalled();
});

test.each(['onError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports %s as an error',
  propName => {
    const {onError} = renderView();

    screen.root.props[propName]();

    expect(onError).toHaveBeenCalled();
  },
);
