import {useEffect} from 'react';
import {EmptyState} from 'components';
import type {WebPageViewProps} from 'services/appServices';

const pageState = new URLSearchParams(location.search).get('page');

/** Shows the URL in place of the page, so that the preview contacts no other host. `?page=loading` and `?page=error` select those states. */
export function PreviewWebPageView({
  url,
  onProgress,
  onError,
}: WebPageViewProps) {
  useEffect(() => {
    if (pageState === 'error') {
      onError();
    } else {
      onProgress(pageState === 'loading' ? 0.4 : 1);
    }
  }, [onProgress, onError]);
  return (
    <EmptyState icon="web" title="A phone loads this page" message={url} />
  );
}
