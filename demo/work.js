import moment from 'moment';
import { saveEquipment } from '../src/services/equipment.js';
import { saveTimeEntry, saveWorkOrder, setWorkStatus } from '../src/services/work.js';

const MACHINES = {
  planter: ['16-row planter', 'Planter', 'PL-1'],
  sprayer: ['24 m sprayer', 'Sprayer', 'SP-1'],
  combine: ['Combine', 'Harvester', 'CH-1'],
};

// One for each of the first fields, in order. `due` is in days ago; work with `hours` has begun.
const ORDERS = [
  { title: 'Plant the corn', due: 140, machine: 'planter', hours: 9, done: true },
  { title: 'Spray for weeds', due: 110, machine: 'sprayer', hours: 5, done: true },
  { title: 'Check the stand', due: 118, role: 'manager', hours: 2, done: true },
  { title: 'Mend the gate', due: 2, kind: 'actionItem' },
  { title: 'Harvest the soybeans', due: -2, machine: 'combine', hours: 7, priority: 'high' },
  { title: 'Scout for armyworm', due: -1, kind: 'actionItem', priority: 'high' },
  { title: 'Sample the soil after harvest', due: -14, role: 'manager', priority: 'low' },
];

/** Adds machines, and work in each state with its hours. Gives the machines' ids by kind. */
const planWork = async ({ devices, fields, ago }, syncAll) => {
  const machines = {};
  for (const [key, [name, kind, identifier]] of Object.entries(MACHINES)) {
    machines[key] = (await saveEquipment(devices.manager, { name, kind, identifier })).id;
  }
  for (const [i, { due, machine, hours, done, role = 'worker', ...order }] of ORDERS.entries()) {
    const device = devices[role];
    const { id } = await saveWorkOrder(devices.manager, {
      ...order,
      assetId: fields[i % fields.length].id,
      assigneeMemberIds: [device.memberId],
      equipmentIds: machine ? [machines[machine]] : [],
      dueDate: moment(ago(due)).format('YYYY-MM-DD'),
    });
    await syncAll();
    if (!hours) continue;
    const [start, end] = [7, 7 + hours].map((hour) => ago(Math.max(due, 1), hour));
    await saveTimeEntry(device, { workOrderId: id, equipmentId: machines[machine], start, end });
    if (done) await setWorkStatus(device, { id, status: 'done' });
  }
  await syncAll();
  return machines;
};

export default planWork;
