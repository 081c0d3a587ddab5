import {useEffect} from 'react';
import {EmptyState} from 'components';
import type {WebPageViewProps} from 'services/appServices';

/** Shows the URL in place of the page, so that the preview contacts no other host. */
export function PreviewWebPageView({url, onProgress}: WebPageViewProps) {
  useEffect(() => onProgress(1), [onProgress]);
  return (
    <EmptyState icon="web" title="A phone loads this page" message={url} />
  );
}
