export default {
  import_title: 'Import shapes',
  import_intro:
    'Bring in boundaries, zones, lines and points from a GeoJSON, KML or KMZ file, or a zipped shapefile.',
  import_limits:
    'Up to %{size} MB and %{features} features. You see a preview before anything is saved.',
  import_choose_file: 'Choose file',
  import_other_file: 'Other file',
  import_reading: 'Reading %{name}',
  import_importing: 'Importing',
  import_last: 'Last import',

  import_system: 'Coordinate system',
  import_system_utm: 'UTM zone',
  import_system_epsg: 'EPSG code',
  import_system_degrees: 'Degrees',
  import_system_hint:
    'Whoever made the file knows which it is. Check the place on the map before you import.',
  import_system_use: 'Show on map',
  import_system_change: 'Change',
  import_system_chosen: 'Placed in EPSG:%{name}, as you chose. Check the place on the map.',
  import_zone_north: 'Zone %{zone} north',
  import_zone_south: 'Zone %{zone} south',
  import_zone_span: 'Longitude %{west}° to %{east}°',
  import_epsg_hint: 'Four or five digits, such as 26915.',
  import_converted: 'Converted from %{name}.',
  import_converted_roughly:
    'Converted from %{name}, an old datum. Positions may be some metres out.',
  import_links: {
    one: '1 link to another file was not followed. Its shapes are not included.',
    other: '%{count} links to other files were not followed. Their shapes are not included.',
  },
  import_garbled: 'Some letters look wrong. Choose the encoding that the file was saved in.',
  import_encoding: 'Encoding',
  import_encoding_unicode: 'Unicode',
  import_encoding_western: 'Western European',
  import_encoding_central: 'Central European',
  import_encoding_baltic: 'Baltic',
  import_encoding_cyrillic: 'Cyrillic',
  import_encoding_greek: 'Greek',
  import_encoding_turkish: 'Turkish',
  import_encoding_chinese: 'Chinese',
  import_encoding_japanese: 'Japanese',
  import_encoding_korean: 'Korean',

  import_features: { one: '1 feature in %{name}', other: '%{count} features in %{name}' },
  import_count_polygon: { one: '1 polygon', other: '%{count} polygons' },
  import_count_line: { one: '1 line', other: '%{count} lines' },
  import_count_point: { one: '1 point', other: '%{count} points' },
  import_will_skip: { one: '1 will be skipped', other: '%{count} will be skipped' },
  import_nothing_ticked: 'Nothing to import',
  import_name_from: 'Name from',
  import_grower_from: 'Grower from',
  import_farm_from: 'Farm from',
  import_numbered: 'File name and number',
  import_folder_level: 'Folder, level %{folder}',
  import_hierarchy: 'Growers and farms in the file',
  import_parent: 'Parent',
  import_parent_hint: 'Optional. It holds the growers and farms, and any shape that names none.',
  import_parent_needed: 'Choose the farm or grower that the fields belong to.',
  import_parent_needed_some: {
    one: '1 field names no farm or grower. Choose one for it.',
    other: '%{count} fields name no farm or grower. Choose one for them.',
  },
  import_type_polygon: 'Polygons become',
  import_type_line: 'Lines become',
  import_type_point: 'Points become',
  import_leave_out: 'Leave out',
  import_into_fields: 'Put each under its field',
  import_into_fields_hint:
    'Zones, trials, lines and points that lie in no field go under the parent.',
  import_matches: {
    one: '1 shape is already on the map',
    other: '%{count} shapes are already on the map',
  },
  import_match_skip: 'Skip',
  import_match_update: 'Update',
  import_match_add: 'Add again',
  import_match_skip_hint: 'They stay as they are.',
  import_match_update_hint:
    'They take the file’s shape, name and properties, and keep their records.',
  import_match_add_hint: 'You will have two of each.',
  import_choose: 'Choose',
  import_ticked: '%{ticked} of %{count} ticked',
  import_tick_all: 'Tick all',
  import_tick_none: 'Untick all',
  import_start: { zero: 'Import', one: 'Import 1 shape', other: 'Import %{count} shapes' },

  import_report: 'Import report',
  import_created: {
    zero: 'No new assets',
    one: '1 asset created',
    other: '%{count} assets created',
  },
  import_total_area: 'Total area',
  import_total_length: 'Total length',
  import_growers: 'New growers',
  import_farms: 'New farms',
  import_updated: 'Updated',
  import_unchanged: 'Already on the map',
  import_tidied: 'Tidied, with the same outline',
  import_skipped: '%{count} skipped',
  import_mended: 'On the map',
  import_skip_empty: 'It has no shape.',
  import_skip_bad_position: 'A point is unreadable or out of range.',
  import_skip_date_line: 'An edge crosses the 180° meridian.',
  import_skip_crosses_itself: 'The outline crosses itself.',
  import_repair: { one: 'Repair 1 shape', other: 'Repair %{count} shapes' },
  import_repairing: 'Repairing',
  import_repairs: 'Repaired shapes',
  import_repairs_hint:
    'Every loop of an outline counts as field, and overlaps count once. Untick any whose area looks wrong.',
  import_repair_areas: 'Before %{before}, after %{after}',
  import_repairs_failed: {
    one: '1 shape cannot be repaired. Open it in the editor.',
    other: '%{count} shapes cannot be repaired. Open them in the editor.',
  },
  import_undo: 'Undo import',
  import_undo_title: 'Undo this import?',
  import_undo_message: {
    zero: 'The assets that it created go to the trash, with anything added under them. Those that it updated are put back.',
    one: 'The assets that it created go to the trash, with the 1 record made on them since. Those that it updated are put back.',
    other:
      'The assets that it created go to the trash, with the %{count} records made on them since. Those that it updated are put back.',
  },
  import_undone: {
    zero: 'Import undone',
    one: 'Import undone. 1 asset that was edited since stays as it is.',
    other: 'Import undone. %{count} assets that were edited since stay as they are.',
  },

  problem_import_too_large: 'The file is over %{count} MB. Split it, or export fewer features.',
  problem_import_too_many: 'The file has more than %{count} features. Split it, or export fewer.',
  problem_import_unpacks_large:
    'The archive unpacks to more than %{count} MB. Export fewer features.',
  problem_import_too_deep:
    'The file is nested more than %{count} levels deep, so it cannot be read.',
  problem_import_empty_file: 'The file is empty. Download or export it again.',
  problem_import_cut_short:
    'The file is cut short: its end is missing. Download or export it again.',
  problem_import_bad_json: 'The file is not valid JSON (%{reason}). Export it again.',
  problem_import_not_geojson:
    'The file is JSON, but holds no GeoJSON features. Export it as GeoJSON.',
  problem_import_wrong_kind:
    'This file is %{kind}, which cannot be imported. Export it as GeoJSON, KML, KMZ or a zipped shapefile.',
  problem_import_unknown_kind: 'This file is not GeoJSON, KML, KMZ or a zipped shapefile.',
  problem_import_bare_shapefile:
    'This is only one part of a shapefile. Zip its .shp, .dbf and .prj files together, and choose the zip.',
  problem_import_bad_archive:
    'The archive is damaged, cut short or locked with a password. Download or zip it again.',
  problem_import_archive_method:
    'The archive has a password, or an unusual kind of compression. Unpack it, and zip it again plainly.',
  problem_import_nested_archive:
    'The archive only holds other archives. Unpack it, and choose one of those.',
  problem_import_nothing_in_archive: 'The archive holds no .shp, .kml or .geojson file.',
  problem_import_bad_shapefile:
    'The shapefile %{name} is damaged or cut short, or its .dbf belongs to another. Export it again.',
  problem_import_unknown_encoding: 'The encoding %{name} is not known. Export the file as UTF-8.',
  problem_import_no_features: 'The file holds no features.',
  problem_import_only_links:
    'The file only links to shapes that are kept elsewhere. Open it in Google Earth and save those as KML or KMZ.',
  problem_import_swapped:
    'The file gives latitude before longitude. Export it again with longitude first.',
  problem_import_system_missing:
    'The coordinates (%{sample}) are not degrees, and the file names no coordinate system: it has no .prj or crs.',
  problem_import_system_wrong:
    'The file’s coordinates (%{sample}) do not fit the coordinate system %{name}.',
  problem_import_system_unknown:
    'The coordinate system %{name} is not one that the app can convert. Give its EPSG code, or export the file in WGS 84.',
  problem_import_gone: 'This import has been undone, or followed by another.',
};
