/** Adds a machine, or changes the one with this `id`. It is retired, never deleted: hours name it. */
export const saveEquipment = (workspace, machine) =>
  workspace.write((tx) => tx.save('equipment', machine));
