export default {
  import_title: 'Importar formas',
  import_intro:
    'Trae límites, zonas, líneas y puntos de un archivo GeoJSON, KML o KMZ, o de un shapefile en zip.',
  import_limits:
    'Hasta %{size} MB y %{features} elementos. Verás una vista previa antes de guardar nada.',
  import_choose_file: 'Elegir archivo',
  import_other_file: 'Otro archivo',
  import_reading: 'Leyendo %{name}',
  import_importing: 'Importando',
  import_last: 'Última importación',
  import_system: 'Sistema de coordenadas',
  import_system_utm: 'Zona UTM',
  import_system_epsg: 'Código EPSG',
  import_system_degrees: 'Grados',
  import_system_hint:
    'Quien hizo el archivo sabe cuál es. Comprueba el lugar en el mapa antes de importar.',
  import_system_use: 'Ver en el mapa',
  import_system_change: 'Cambiar',
  import_system_chosen: 'Situado en EPSG:%{name}, como elegiste. Comprueba el lugar en el mapa.',
  import_zone_north: 'Zona %{zone} norte',
  import_zone_south: 'Zona %{zone} sur',
  import_zone_span: 'Longitud de %{west}° a %{east}°',
  import_epsg_hint: 'Cuatro o cinco cifras, como 25830.',
  import_converted: 'Convertido desde %{name}.',
  import_converted_roughly:
    'Convertido desde %{name}, un datum antiguo. Las posiciones pueden desviarse unos metros.',
  import_links: {
    one: 'No se siguió 1 enlace a otro archivo. Sus formas no se incluyen.',
    other: 'No se siguieron %{count} enlaces a otros archivos. Sus formas no se incluyen.',
  },
  import_garbled:
    'Algunas letras se ven mal. Elige la codificación con la que se guardó el archivo.',
  import_encoding: 'Codificación',
  import_encoding_unicode: 'Unicode',
  import_encoding_western: 'Europa occidental',
  import_encoding_central: 'Europa central',
  import_encoding_baltic: 'Báltico',
  import_encoding_cyrillic: 'Cirílico',
  import_encoding_greek: 'Griego',
  import_encoding_turkish: 'Turco',
  import_encoding_chinese: 'Chino',
  import_encoding_japanese: 'Japonés',
  import_encoding_korean: 'Coreano',
  import_features: { one: '1 elemento en %{name}', other: '%{count} elementos en %{name}' },
  import_count_polygon: { one: '1 polígono', other: '%{count} polígonos' },
  import_count_line: { one: '1 línea', other: '%{count} líneas' },
  import_count_point: { one: '1 punto', other: '%{count} puntos' },
  import_will_skip: { one: 'Se omitirá 1', other: 'Se omitirán %{count}' },
  import_nothing_ticked: 'Nada que importar',
  import_name_from: 'Nombre según',
  import_grower_from: 'Productor según',
  import_farm_from: 'Finca según',
  import_numbered: 'Nombre del archivo y número',
  import_folder_level: 'Carpeta, nivel %{folder}',
  import_hierarchy: 'Productores y fincas del archivo',
  import_parent: 'Pertenece a',
  import_parent_hint:
    'Opcional. Contiene los productores, las fincas y las formas que no indiquen ninguno.',
  import_parent_needed: 'Elige la finca o el productor al que pertenecen los campos.',
  import_parent_needed_some: {
    one: '1 campo no indica finca ni productor. Elige uno.',
    other: '%{count} campos no indican finca ni productor. Elige uno.',
  },
  import_type_polygon: 'Los polígonos serán',
  import_type_line: 'Las líneas serán',
  import_type_point: 'Los puntos serán',
  import_leave_out: 'No importar',
  import_into_fields: 'Poner cada uno en su campo',
  import_into_fields_hint:
    'Las zonas, ensayos, líneas y puntos que no estén en un campo van al lugar elegido arriba.',
  import_matches: {
    one: '1 forma ya está en el mapa',
    other: '%{count} formas ya están en el mapa',
  },
  import_match_skip: 'Omitir',
  import_match_update: 'Actualizar',
  import_match_add: 'Añadir otra vez',
  import_match_skip_hint: 'Se quedan como están.',
  import_match_update_hint:
    'Toman la forma, el nombre y las propiedades del archivo, y conservan sus registros.',
  import_match_add_hint: 'Tendrás dos de cada una.',
  import_choose: 'Elegir',
  import_ticked: '%{ticked} de %{count} marcadas',
  import_tick_all: 'Marcar todas',
  import_tick_none: 'Desmarcar todas',
  import_start: { zero: 'Importar', one: 'Importar 1 forma', other: 'Importar %{count} formas' },
  import_report: 'Informe de importación',
  import_created: {
    zero: 'Ningún activo nuevo',
    one: '1 activo creado',
    other: '%{count} activos creados',
  },
  import_total_area: 'Superficie total',
  import_total_length: 'Longitud total',
  import_growers: 'Productores nuevos',
  import_farms: 'Fincas nuevas',
  import_updated: 'Actualizadas',
  import_unchanged: 'Ya en el mapa',
  import_tidied: 'Depuradas, con el mismo contorno',
  import_skipped: 'Omitidas: %{count}',
  import_mended: 'En el mapa',
  import_skip_empty: 'No tiene forma.',
  import_skip_bad_position: 'Un punto es ilegible o está fuera de rango.',
  import_skip_date_line: 'Un lado cruza el meridiano 180°.',
  import_skip_crosses_itself: 'El contorno se cruza a sí mismo.',
  import_repair: { one: 'Reparar 1 forma', other: 'Reparar %{count} formas' },
  import_repairing: 'Reparando',
  import_repairs: 'Formas reparadas',
  import_repairs_hint:
    'Cada bucle del contorno cuenta como campo, y los solapes cuentan una vez. Desmarca las que tengan una superficie dudosa.',
  import_repair_areas: 'Antes %{before}, después %{after}',
  import_repairs_failed: {
    one: '1 forma no se puede reparar. Ábrela en el editor.',
    other: '%{count} formas no se pueden reparar. Ábrelas en el editor.',
  },
  import_undo: 'Deshacer importación',
  import_undo_title: '¿Deshacer esta importación?',
  import_undo_message: {
    zero: 'Los activos creados van a la papelera, con lo que se les haya añadido. Los actualizados vuelven a como estaban.',
    one: 'Los activos creados van a la papelera, con el registro hecho en ellos. Los actualizados vuelven a como estaban.',
    other:
      'Los activos creados van a la papelera, con los %{count} registros hechos en ellos. Los actualizados vuelven a como estaban.',
  },
  import_undone: {
    zero: 'Importación deshecha',
    one: 'Importación deshecha. 1 activo editado después se queda como está.',
    other: 'Importación deshecha. %{count} activos editados después se quedan como están.',
  },
  problem_import_too_large:
    'El archivo supera los %{count} MB. Divídelo o exporta menos elementos.',
  problem_import_too_many: 'El archivo tiene más de %{count} elementos. Divídelo o exporta menos.',
  problem_import_unpacks_large:
    'El zip ocupa más de %{count} MB al descomprimirse. Exporta menos elementos.',
  problem_import_too_deep: 'El archivo tiene más de %{count} niveles anidados y no se puede leer.',
  problem_import_empty_file: 'El archivo está vacío. Descárgalo o expórtalo de nuevo.',
  problem_import_cut_short:
    'El archivo está cortado: le falta el final. Descárgalo o expórtalo de nuevo.',
  problem_import_bad_json: 'El archivo no es JSON válido (%{reason}). Expórtalo de nuevo.',
  problem_import_not_geojson:
    'El archivo es JSON, pero no contiene elementos GeoJSON. Expórtalo como GeoJSON.',
  problem_import_wrong_kind:
    'Este archivo es %{kind} y no se puede importar. Expórtalo como GeoJSON, KML, KMZ o shapefile en zip.',
  problem_import_unknown_kind: 'Este archivo no es GeoJSON, KML, KMZ ni un shapefile en zip.',
  problem_import_bare_shapefile:
    'Esto es solo una parte de un shapefile. Comprime juntos sus archivos .shp, .dbf y .prj, y elige el zip.',
  problem_import_bad_archive:
    'El zip está dañado, cortado o protegido con contraseña. Descárgalo o comprímelo de nuevo.',
  problem_import_archive_method:
    'El zip tiene contraseña o un tipo de compresión poco común. Descomprímelo y vuelve a comprimirlo sin opciones.',
  problem_import_nested_archive:
    'El zip solo contiene otros zip. Descomprímelo y elige uno de ellos.',
  problem_import_nothing_in_archive: 'El zip no contiene ningún archivo .shp, .kml ni .geojson.',
  problem_import_bad_shapefile:
    'El shapefile %{name} está dañado o cortado, o su .dbf es de otro. Expórtalo de nuevo.',
  problem_import_unknown_encoding:
    'No se conoce la codificación %{name}. Exporta el archivo en UTF-8.',
  problem_import_no_features: 'El archivo no contiene elementos.',
  problem_import_only_links:
    'El archivo solo enlaza formas guardadas en otro lugar. Ábrelo en Google Earth y guárdalas como KML o KMZ.',
  problem_import_swapped:
    'El archivo da la latitud antes que la longitud. Expórtalo con la longitud primero.',
  problem_import_system_missing:
    'Las coordenadas (%{sample}) no son grados y el archivo no indica su sistema de coordenadas: no tiene .prj ni crs.',
  problem_import_system_wrong:
    'Las coordenadas del archivo (%{sample}) no encajan en el sistema de coordenadas %{name}.',
  problem_import_system_unknown:
    'La aplicación no puede convertir el sistema de coordenadas %{name}. Indica su código EPSG o exporta el archivo en WGS 84.',
  problem_import_gone: 'Esta importación se deshizo o ya hay otra posterior.',
};
