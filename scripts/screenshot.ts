// Takes pictures of the tour's stops, lays them out on contact sheets, and lists the faults that the checks find.
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Command, Option } from 'commander';
import { launchBrowser } from '../e2e/support/browser';
import { NOTCH_AND_HOME_BAR } from '../e2e/support/safe-area';
import { TOUR } from '../e2e/tour';
import type { Stop } from '../e2e/tour/harness';
import { VIEWS, type ViewName } from '../e2e/tour/harness/views';
import { walk } from '../e2e/tour/harness/walk';
import { DARK_IN_README, readmeStops } from '../e2e/tour/readme';
import { buildProduct } from './support/build-product';
import { writeContactSheets, type Picture } from './support/contact-sheets';
import { ROOT } from './support/paths';

interface Options {
  views: (ViewName | 'all' | 'none')[];
  height?: string;
  readme?: boolean;
}

const FOLDER = join(ROOT, 'screenshots');
const EXAMPLES = `
  npm run screenshot -- forms/
  npm run screenshot -- 'to do' offline --views all
  npm run screenshot -- 'forms/a blank' --views 390 large-text --height 2000`;

const program = new Command('npm run screenshot --')
  .argument('[stops...]', 'any part of AREA/NAME, as in e2e/tour (default: every stop)')
  .addOption(
    new Option('--views <names...>', 'the sizes and colour schemes to picture')
      .choices([...Object.keys(VIEWS), 'all', 'none'])
      .default(['320', '390', '390-dark', 'large-text']),
  )
  .option('--height <points>', 'a taller screen, to see what is below the fold')
  .option('--readme', "write the README's pictures into docs/pictures")
  .addHelpText('after', EXAMPLES)
  .showHelpAfterError()
  .parse();
const { views, height, readme } = program.opts<Options>();
const viewNames = (Object.keys(VIEWS) as ViewName[]).filter((name) => views.includes(name) || views.includes('all'));

function isAskedFor(title: string): boolean {
  return program.args.length === 0 || program.args.some((part) => title.toLowerCase().includes(part.toLowerCase()));
}

function report(title: string, fault: string): void {
  console.error(`${title}: ${fault}`);
  process.exitCode = 1;
}

async function pictureTour(): Promise<void> {
  await rm(FOLDER, { recursive: true, force: true });
  const pictures: Picture[] = [];
  for (const [area, stops] of Object.entries(TOUR)) {
    const titleOf = ({ name }: Stop): string => `${area}/${name}`;
    await walk({
      browser,
      stops,
      isChosen: (stop) => isAskedFor(titleOf(stop)),
      onFault: (stop, fault) => report(titleOf(stop), fault),
      async onArrival(stop, visit) {
        for (const fault of await visit.faults()) report(titleOf(stop), fault);
        for (const name of viewNames) {
          const view = VIEWS[name];
          await visit.show(height === undefined ? view : { ...view, height: Number(height) });
          const caption = `${titleOf(stop)} · ${name}`;
          const path = join(FOLDER, `${caption.toLowerCase().replace(/[^\p{L}\d]+/gu, '-')}.png`);
          const png = await visit.page.screenshot({ path, style: NOTCH_AND_HOME_BAR });
          pictures.push({ caption, width: view.width, png });
        }
      },
    });
  }
  for (const path of await writeContactSheets(browser, pictures, FOLDER)) console.log(path);
}

function pictureReadme(): Promise<void> {
  return walk({
    browser,
    stops: readmeStops,
    scale: 2,
    onFault: ({ name }, fault) => report(name, fault),
    async onArrival({ name }, visit) {
      await visit.show(VIEWS[DARK_IN_README.includes(name) ? '390-dark' : '390']);
      await visit.page.screenshot({ path: join(ROOT, 'docs/pictures', `${name}.png`), style: NOTCH_AND_HOME_BAR });
    },
  });
}

if (!Object.entries(TOUR).some(([area, stops]) => stops.some(({ name }) => isAskedFor(`${area}/${name}`)))) {
  program.error('No stop has such a name.');
}
await buildProduct();
const browser = await launchBrowser();
try {
  await (readme ? pictureReadme() : pictureTour());
} finally {
  await browser.close();
}
