export { ImportExportScreen as default } from "@/gpx/components/ImportExportScreen";
