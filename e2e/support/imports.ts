import type { AppDriver } from './AppDriver';

export const STATEMENT = `Date,Description,Amount (EUR)
02/01/2027,TESCO STORES 2041,-54.10
03/01/2027,UBER TRIP,-18.00
04/01/2027,CORNER BAKERY,-3.40
04/01/2027,CORNER BAKERY,-3.40
05/01/2027,SALARY,2400.00
05/01/2027,TRANSFER TO SAVINGS,-300.00
,BOOTS 1123,-7.80
Pending,NETFLIX,-10.99`;

export const SPLITWISE_EXPORT = `Date,Description,Category,Cost,Currency,Maya Reed,Jonas K,Tom

2026-05-01,May rent,Rent,1200.00,EUR,800.00,-400.00,-400.00
2026-05-09,Hotel,General,300.00,EUR,70.00,30.00,-100.00
2026-05-12,Tom paid Maya R.,Payment,250.00,EUR,-250.00,0.00,250.00
2026-05-13,Own lunch,General,9.00,EUR,0.00,0.00,0.00
2026-06-20,Sushi,Dining out,3001.00,JPY,1500.50,-1500.50,0.00

2026-07-01,Total balance, , ,EUR,620.00,-370.00,-250.00
2026-07-01,Total balance, , ,JPY,1500.50,-1500.50,0.00`;

export const TODOIST_EXPORT = `TYPE,CONTENT,PRIORITY,INDENT,DATE,DATE_LANG
task,Paint the hall,1,1,today,en
task,Buy brushes,4,2,,en
task,Put the bins out,4,1,every monday,en
task,Clear the loft,4,1,when it rains,en`;

/** Picks a file on the open Import screen. */
export async function chooseFile(
  app: AppDriver,
  name: string,
  text: string,
): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose a file');
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}
