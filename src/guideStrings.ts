const TRANSISTOR_LEGS: Record<string, string> = {
  C: 'collector',
  B: 'base',
  E: 'emitter',
};

export const guideStrings = {
  guides: {
    searchLabel: 'Search the guides',
    searchPlaceholder: 'Name, job or pin',
    clearSearch: 'Clear search',
    noMatchTitle: 'No part matches that',
    noMatch:
      'Try the name printed on the part, or what it does, like “light” or “distance”.',
    showAll: 'Show all guides',
    groups: {board: 'Start here', sensors: 'Sensors', outputs: 'Outputs'},
  },

  guide: {
    extraParts: 'You also need',
    noExtraParts: 'Just some jumper wires.',
    pins: 'Pins',
    destinationColumn: 'Goes to',
    unusedPin: 'Leave empty',
    pinMap: 'Which part uses which pin',
    defaultPinMap:
      'This is the default pin map, and your part’s pins may be in another order. Your kit’s own labels always win.',
    howItWorks: 'How it works',
    safety: 'Stay safe',
    notWorking: 'Not working?',
    describeMistakeCount: (count: number) =>
      `${count} common mistakes to check`,
    check: 'Check',
    firstCheck:
      'Unplug the power and compare each wire with the diagram. Then look for these.',
    noReading: 'The kit gets no reading from this sensor.',
    next: 'What next?',
    formatCardTitle: (name: string) => `${name} card`,
    sensorCardDetail: 'See its live chart',
    outputCardDetail: 'Control it from the Dashboard',
    setupLinks: {
      esp32: {
        title: 'Device',
        subtitle: 'Your kit’s name, firmware and sensors',
      },
      soil: {
        title: 'Calibration',
        subtitle: 'Teach the probe what dry and wet are',
      },
      potentiometer: {
        title: 'Potentiometer mapping',
        subtitle: 'Let the knob control an output',
      },
    },
    formatProjectTitle: (name: string) => `Project: ${name}`,
    needsInternet: 'A web page, so it needs the internet',
  },

  guideTest: {
    title: 'Test it',
    noKit:
      'All wired? Switch the kit on, then connect to it to see if this part works.',
    boardAnswers: 'Your kit is answering, so the board has power and Wi-Fi.',
    outputNote:
      'The kit can’t tell if this part is working, so you are the judge.',
    notOnKit:
      'This kit’s firmware doesn’t list this sensor, so it can’t be tested here.',
    start: 'Start test',
    restart: 'Test again',
    stop: 'Stop test',
    describeRestStep: (prompt: string) => `${prompt} Then start the test.`,
    describeActionStep: (prompt: string) => `Wait for “Go!”. ${prompt}`,
    measuringBaseline: 'Wait a moment. Measuring the resting value…',
    awaitingResponse: 'Go! Do step 2 now.',
    describeResponse: (baseline: string, response: string) =>
      `It responds! It went from ${baseline} to ${response}.`,
    describeReversal: (baseline: string, response: string) =>
      `It went the wrong way, from ${baseline} to ${response}.`,
    unsteady: 'The value won’t stay still. A wire may be loose.',
    alreadyActive: 'It was triggered before you did anything.',
    noResponse: 'The value didn’t change enough to be sure.',
  },

  wiring: {
    title: 'Wiring',
    openFullScreen: 'Open the diagram full screen',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    zoomToFit: 'Show the whole diagram',
    previousStep: 'Previous step',
    nextStep: 'Next step',
    finishSteps: 'Finish and show all the wires',
    formatStepCount: (count: number) => `${count} steps`,
    formatStepNumber: (number: number, count: number) =>
      `Step ${number} of ${count}`,
    overviewTitle: 'Go wire by wire',
    overview:
      'Unplug the power first. Wires join at a dot, but not where one hops over another. If your kit’s labels differ, follow them.',
    describeDiagram: (description: string) => `Wiring diagram. ${description}`,
    boardLabel: 'ESP32',

    describeWire: (start: string, end: string) => `Join ${start} to ${end}.`,
    describePartStep: (part: string, start: string, end: string) =>
      `Fit the ${part} between ${start} and ${end}.`,
    describeBoardPin: (pin: string) => `${pin} on the board`,
    describePartPin: (noun: string, pin: string) => `the ${noun}’s ${pin} pin`,
    describeJunction: (pin: string) => `the ${pin} wire`,
    describeRoute: (parts: string[]) =>
      `Through the ${parts.join(' and the ')}`,
    describeResistor: (resistance: string) => `${resistance} resistor`,
    formatPartCount: (name: string, count: number) =>
      count > 1 ? `${name} × ${count}` : name,
    describeBands: (colors: string[]) =>
      `With 4 stripes: ${colors.join(', ')}, gold`,

    parts: {
      diode: {
        label: '1N4148',
        noun: 'diode',
        name: 'Small diode, such as a 1N4148',
        detail: 'A glass bead with a black band',
      },
      capacitor: {
        label: '680 µF',
        noun: 'capacitor',
        name: '680 µF, 10 V capacitor',
        detail: 'A small can with a stripe on its − side',
      },
      transistor: {
        label: 'S8050',
        noun: 'transistor',
        shortName: 'Transistor',
        name: 'S8050 NPN transistor',
        detail: 'Black, with one flat side and three legs',
        describePin: (pin: string) =>
          `the transistor’s ${TRANSISTOR_LEGS[pin]} (${pin})`,
      },
      shifter: {
        label: 'Level shifter',
        noun: 'level shifter',
        shortName: 'Shifter',
        name: 'Two-way I2C level shifter',
        detail: 'A tiny board with pins marked LV and HV',
        describePin: (pin: string) => `the level shifter’s ${pin} pin`,
      },
      supply: {
        label: '5 V supply',
        noun: 'supply',
        shortName: 'Supply',
        name: 'Separate 5 V supply',
        detail: 'One that gives 1 A or more',
        describePin: (pin: string) => `the 5 V supply’s ${pin} side`,
      },
      charger: {
        label: 'Charger',
        noun: 'charger',
        shortName: 'Charger',
        name: 'USB charger and cable',
        detail: 'One that gives 1 A or more',
        describePin: () => 'the charger’s cable',
      },
    },
  },
} as const;
