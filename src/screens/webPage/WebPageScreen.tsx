import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  AppButton,
  CaptionText,
  EmptyState,
  Icon,
  IconButton,
  ScreenFrame,
  ScreenHeader,
  ScrollColumn,
} from 'components';
import {createThemedStyles, useServices} from 'contexts';
import {parseHttpsHost} from 'domain/httpsUrl';
import type {WebPageViewProps} from 'services/appServices';
import {strings} from 'strings';

const text = strings.webPage;

/** Keeps the bar visible before the first progress event. */
const MIN_PROGRESS_PERCENT = 8;

function PageContent(props: Omit<WebPageViewProps, 'onProgress'>) {
  const styles = useStyles();
  const {left, right, bottom} = useSafeAreaInsets();
  const {WebPageView} = useServices();
  const [progress, setProgress] = useState(0);
  const percent = Math.round(100 * progress);
  return (
    <View
      style={[
        styles.page,
        {marginLeft: left, marginRight: right, marginBottom: bottom},
      ]}>
      <WebPageView {...props} onProgress={setProgress} />
      {percent < 100 && (
        <View
          accessible
          role="progressbar"
          aria-label={text.progress}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[
            styles.progress,
            {width: `${Math.max(percent, MIN_PROGRESS_PERCENT)}%`},
          ]}
        />
      )}
    </View>
  );
}

function HostLabel({host}: {host: string}) {
  const styles = useStyles();
  return (
    <View style={styles.hostRow}>
      <Icon name="lock" size={12} />
      {/* The end of a host name identifies the site, so a long one loses its start. */}
      <CaptionText
        testID="web-page-host"
        numberOfLines={1}
        ellipsizeMode="head"
        style={styles.host}>
        {host}
      </CaptionText>
    </View>
  );
}

export function WebPageScreen({route}: StaticScreenProps<{url: string}>) {
  const navigation = useNavigation();
  const [hasFailed, setHasFailed] = useState(false);
  const {url} = route.params;
  const [page, setPage] = useState({url, title: ''});
  const host = parseHttpsHost(url);
  const currentHost = parseHttpsHost(page.url);
  const closePage = () => navigation.goBack();

  return (
    <ScreenFrame>
      <ScreenHeader
        title={(!hasFailed && page.title.trim()) || text.title}
        subtitle={currentHost !== null && <HostLabel host={currentHost} />}
        leading={
          <IconButton
            testID="web-page-close-button"
            icon="close"
            label={strings.common.close}
            onPress={closePage}
          />
        }
      />
      {host === null && (
        <ScrollColumn>
          <EmptyState
            icon="link-off"
            title={text.refusedTitle}
            message={text.refused}>
            <AppButton title={strings.common.back} onPress={closePage} />
          </EmptyState>
        </ScrollColumn>
      )}
      {host !== null && !hasFailed && (
        <PageContent
          url={url}
          onPageChange={setPage}
          onError={() => setHasFailed(true)}
        />
      )}
      {hasFailed && (
        <ScrollColumn>
          <EmptyState
            icon="cloud-off-outline"
            title={text.failedTitle}
            message={text.failed}>
            <AppButton
              testID="web-page-retry-button"
              title={strings.common.retry}
              onPress={() => {
                setPage({url, title: ''});
                setHasFailed(false);
              }}
            />
          </EmptyState>
        </ScrollColumn>
      )}
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  page: {flex: 1},
  progress: {position: 'absolute', height: 3, backgroundColor: colors.primary},
  hostRow: {flexDirection: 'row', alignItems: 'center', gap: 4},
  host: {flexShrink: 1},
}));
