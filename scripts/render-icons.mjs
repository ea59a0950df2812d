// Renders the app icon, splash mark and favicon from assets/mark.svg.
import sharp from 'sharp';

const mark = await sharp('assets/mark.svg').png().toBuffer();
const icon = () =>
  sharp(mark)
    .extract({ left: 152, top: 152, width: 720, height: 720 })
    .flatten({ background: '#244E39' });

await sharp(mark).png({ palette: true }).toFile('assets/mark.png');
await icon().resize(1024).png({ palette: true }).toFile('assets/icon.png');
await icon().resize(64).png({ palette: true }).toFile('assets/favicon.png');
