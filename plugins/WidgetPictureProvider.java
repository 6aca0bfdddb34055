package app.tearoff.widget;

import android.content.Intent;
import android.content.pm.ApplicationInfo;
import android.content.pm.PackageManager;
import android.content.pm.ResolveInfo;
import android.net.Uri;
import android.os.ParcelFileDescriptor;
import com.reactnativeandroidwidget.RNWidgetImageProvider;
import java.io.FileNotFoundException;

/** Serves the drawn widget to the user's launcher and the system, and to no other app. */
public class WidgetPictureProvider extends RNWidgetImageProvider {
  @Override
  public ParcelFileDescriptor openFile(Uri uri, String mode) throws FileNotFoundException {
    String caller = getCallingPackage();
    if (caller == null || !(isLauncher(caller) || isPartOfSystem(caller))) {
      throw new FileNotFoundException("Only the home screen may read the widget");
    }
    return super.openFile(uri, mode);
  }

  private boolean isLauncher(String caller) {
    Intent home = new Intent(Intent.ACTION_MAIN).addCategory(Intent.CATEGORY_HOME);
    ResolveInfo launcher = packages().resolveActivity(home, PackageManager.MATCH_DEFAULT_ONLY);
    return launcher != null && caller.equals(launcher.activityInfo.packageName);
  }

  private boolean isPartOfSystem(String caller) {
    try {
      return (packages().getApplicationInfo(caller, 0).flags & ApplicationInfo.FLAG_SYSTEM) != 0;
    } catch (PackageManager.NameNotFoundException unknown) {
      return false;
    }
  }

  private PackageManager packages() {
    return getContext().getPackageManager();
  }
}
