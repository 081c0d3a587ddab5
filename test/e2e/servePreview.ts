import {startPreviewServer} from '../../dev/preview/previewServer';

process.once('disconnect', () => process.exit());
startPreviewServer(0).then(({url}) => process.send(url));
