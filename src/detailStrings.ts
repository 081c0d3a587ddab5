import type {Operator} from 'domain/rules';
import type {SensorKey} from 'domain/sensors';

type ActivityLabels = {count: string; duration: string};

const activityLabels: Partial<Record<SensorKey, ActivityLabels>> = {
  motion: {count: 'Movements', duration: 'Time moving'},
  button: {count: 'Presses', duration: 'Time pressed'},
};

export const detailStrings = {
  sensorDetail: {
    noKit: 'Connect to see this sensor’s readings as a chart.',
    notOnKit: 'This kit doesn’t report this sensor. Its guide shows the part.',
    updated: 'Updated ',
    pause: 'Pause',
    resume: 'Resume',
    describePausedTime: (time: string) => `Paused · read at ${time}`,
    describeReadTime: (time: string) => `Read at ${time}`,
    formatTime: (ts: number) => new Date(ts).toLocaleTimeString('en-GB'),
    formatChartLabel: (name: string) => `${name} chart`,
    chartHint: 'Steps through the readings and pauses the chart',
    latestSample: 'Latest reading',
    describeSample: (value: string, time: string) => `${value} at ${time}`,
    emptyChart: 'No readings to draw yet',
    dragHint: 'Drag across the chart to read a point',
    liveAxis: {end: 'now', suffix: 'ago'},
    pastAxis: {end: 'latest', suffix: 'before'},
    seconds: 's',
    minutes: 'min',
    lowest: 'Lowest',
    average: 'Average',
    highest: 'Highest',
    activityLabels,
    defaultActivityLabels: {count: 'Times on', duration: 'Time on'},
    activeShare: 'Share of time',
    operators: {
      '>': 'above',
      '<': 'below',
      '>=': 'at least',
      '<=': 'at most',
      '==': 'exactly',
      '!=': 'not',
    } satisfies Record<Operator, string>,
    describeRule: (condition: string, isEnabled: boolean) =>
      `When it’s ${condition}${isEnabled ? '' : ' · rule is off'}`,
    describeThresholdGroup: (count: number, lowest: string, highest: string) =>
      `${count} limits · ${lowest === highest ? lowest : `${lowest} to ${highest}`}`,
    thresholdArrows: {above: '↑ ', inside: '', below: '↓ '},
    rulesSection: 'Rules that use this sensor',
    formatGuideTitle: (name: string) => `${name} guide`,
    guideDetail: 'Wiring, pins and how it works',
    newRule: 'Make a rule with this sensor',
    describeRuleLimit: (limit: number) =>
      `The kit already has ${limit} rules. Delete one first.`,
  },

  cardLayout: {
    instructions:
      'Drag a handle to move a card, and switch off the ones you don’t need. Changes save by themselves.',
    shownCount: (count: number, total: number) =>
      count === 0 ? 'Every card is hidden' : `${count} of ${total} cards shown`,
    sensor: 'Sensor',
    control: 'Control',
    hidden: 'Hidden',
    show: (name: string) => `Show ${name}`,
    position: (name: string, position: number, total: number) =>
      `${name}, position ${position} of ${total}`,
    moveHint: 'Use the actions to move this card',
    moveUp: 'Move up',
    moveDown: 'Move down',
    moveToTop: 'Move to top',
    reset: 'Reset',
    resetTitle: 'Reset the layout?',
    resetMessage:
      'Every card will be shown again, in the order it had at the start.',
  },

  firmware: {
    title: 'Firmware',
    statuses: {
      checking: {
        title: 'Checking for updates…',
        message: 'Nothing about you or your kit is sent.',
      },
      updateAvailable: {
        title: 'An update is available',
        message: 'There is newer firmware for your kit.',
      },
      upToDate: {
        title: 'Your kit is up to date',
        message: 'It has the latest firmware.',
      },
      ahead: {
        title: 'No update needed',
        message: 'Your kit’s firmware is newer than the latest release.',
      },
      unreadable: {
        title: 'Can’t compare the versions',
        message:
          'Your kit’s version isn’t a number like 1.2.0. Ask whoever set the kit up which one it has.',
      },
      noKit: {
        title: 'No kit connected',
        message: 'Connect to a kit to see if it needs an update.',
      },
      offline: {
        title: 'Offline – cannot check',
        message:
          'Checking needs the internet. Your kit works without it, so try again later.',
      },
      unusable: {
        title: 'Couldn’t read the update feed',
        message: 'It answered, but not with a release. Try again later.',
      },
      noFeed: {
        title: 'This build has no update feed',
        message: 'Ask your kit’s maker if there is newer firmware.',
      },
    },
    installed: 'Installed',
    latest: 'Latest',
    latestKnown: 'Last known',
    notChecked: 'Not checked yet',
    lastChecked(checkedAt: string): string {
      const date = new Date(checkedAt);
      const day = date.toLocaleDateString('en-GB', {
        day: 'numeric',
        month: 'short',
        year: 'numeric',
      });
      const time = date.toLocaleTimeString('en-GB', {
        hour: '2-digit',
        minute: '2-digit',
      });
      return `Checked at ${time}\n${day}`;
    },
    notes: 'Release notes',
    noNotes: 'This release has no notes.',
    openReleasePage: 'Open release page',
    noReleasePage:
      'The release has no secure link. Ask your kit’s maker for it.',
    checkAgain: 'Check again',
  },

  webPage: {
    title: 'Web page',
    progress: 'Loading the page',
    failedTitle: 'The page didn’t load',
    failed:
      'Web pages need the internet, and this Wi-Fi may not have it. Your kit works without it.',
    refusedTitle: 'This link can’t be opened',
    refused: 'Kitbench opens only secure links, which start with https://.',
  },

  about: {
    title: 'About',
    version: (version: string) => `Version ${version}`,
    tagline: 'The companion app for your ESP32 learning kit',
    privacySection: 'Our privacy promise',
    promises: [
      {
        icon: 'shield-check-outline',
        title: 'Nothing is collected or shared',
        subtitle: 'There is no account, no advertising and no tracking.',
      },
      {
        icon: 'wifi',
        title: 'Your readings stay on your Wi-Fi',
        subtitle:
          'Readings, commands and rules travel only between this app and your kit.',
      },
      {
        icon: 'web',
        title: 'The internet is used only when you ask',
        subtitle:
          'That is when you open Firmware, or tap a link to a web page.',
      },
      {
        icon: 'cellphone',
        title: 'Very little is saved here',
        subtitle:
          'Just your theme, your Dashboard layout, the last kit’s name and address, and the last firmware check.',
      },
    ],
    librariesSection: 'Open-source libraries and their licences',
  },
} as const;
