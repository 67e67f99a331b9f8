/**
 * Groups the indexes of a shortest-path matrix that have a road to each other in both directions.
 * A null cell means no road. Groups and their members are in ascending index order.
 */
export function findConnectedGroups(durationsS: (number | null)[][]): number[][] {
  const hasRoad = (from: number, to: number) => durationsS[from]![to] !== null;
  const groups: number[][] = [];
  for (const index of durationsS.keys()) {
    const group = groups.find((members) =>
      members.every((member) => hasRoad(member, index) && hasRoad(index, member)),
    );
    if (group) group.push(index);
    else groups.push([index]);
  }
  return groups;
}
